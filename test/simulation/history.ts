import fc from 'fast-check';

const FEWEST_STEPS = 30;
export const TOWNS = ['lisbon', 'oslo', 'rome', 'losAngeles', 'kiritimati'] as const;
const ZONES = ['Europe/Lisbon', 'America/Los_Angeles', 'Asia/Kolkata', 'Pacific/Kiritimati'];

const oneOf = <const Value>(...values: Value[]) => fc.constantFrom<Value[]>(...values);
const phone = fc.nat(1);
/** Counted from the newest day or event. Small, so that steps often meet on one day. */
const pick = fc.nat(4);
const town = oneOf(...TOWNS);

function kind<const Kind extends string, Fields>(
  weight: number,
  name: Kind,
  fields: { [Name in keyof Fields]: fc.Arbitrary<Fields[Name]> },
) {
  return {
    weight,
    arbitrary: fc.record(fields).map((values) => ({ kind: name, ...(values as Fields) })),
  };
}

const userStep = fc.oneof(
  kind(8, 'refresh', { phone }),
  kind(8, 'note', { phone, pick, how: oneOf('append', 'append', 'replace', 'clear') }),
  kind(4, 'custom', { phone, pick }),
  kind(2, 'forecast', { phone, pick }),
  kind(4, 'move', { phone, pick, town, show: fc.boolean() }),
  kind(2, 'trip', { phone, endedDaysAgo: fc.nat(3), days: fc.nat(3), town }),
  kind(1, 'comeHome', { phone, daysAgo: fc.nat(3) }),
  kind(3, 'delete', { phone, pick }),
  kind(2, 'add', { phone, daysAgo: fc.nat(4) }),
  kind(1, 'setting', {
    phone,
    name: oneOf('tempUnit', 'precipUnit', 'includePrecip', 'newDayRule'),
  }),
  kind(1, 'home', { phone, town }),
  kind(2, 'changeCalendar', { phone, calendar: fc.nat(2) }),
);

const faultStep = fc.oneof(
  kind(6, 'midnight', { days: oneOf(1, 1, 1, 3) }),
  kind(1, 'zone', { phone, zone: oneOf(...ZONES) }),
  kind(1, 'wrongClock', { phone, hours: oneOf(-50, -3, 0, 3, 50) }),
  kind(3, 'network', { phone, online: fc.boolean() }),
  kind(6, 'badReply', {
    phone,
    how: oneOf('lostRequest', 'lostReply', 'lateReply', 'lateReply', 'lateRequest', 500, 503, 429),
    to: oneOf('/weather', '/weather', '/days', '/sync', '/geocode', '/'),
    count: oneOf(1, 1, 2, 6),
  }),
  kind(3, 'release', {}),
  kind(1, 'revokeToken', { phone }),
  kind(1, 'unlink', { phone }),
  kind(1, 'link', { phone }),
  kind(2, 'permission', { phone, permission: oneOf('granted', 'granted', 'denied', 'writeOnly') }),
  kind(2, 'badCalendarCall', { phone, how: oneOf('fail', 'failAfter', 'slow'), skip: fc.nat(12) }),
  kind(4, 'die', { phone, afterWrites: fc.nat(10) }),
);

const outsideStep = fc.oneof(
  kind(10, 'alterEvent', {
    phone,
    pick,
    how: oneOf('delete', 'stripMarker', 'copy', 'move', 'addToNotes', 'addToTitle', 'html'),
    shift: oneOf(0, -1, 1, 9, -40),
  }),
  kind(1, 'renumber', { phone }),
  kind(2, 'hide', { phone, hidden: fc.boolean() }),
  kind(1, 'personalEvent', { daysAhead: fc.nat(3), town }),
);

type ValueOf<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;
export type UserStep = ValueOf<typeof userStep>;
export type FaultStep = ValueOf<typeof faultStep>;
export type OutsideStep = ValueOf<typeof outsideStep>;

const step = fc.oneof(
  { weight: 5, arbitrary: userStep.map((user) => ({ user })) },
  { weight: 4, arbitrary: faultStep.map((fault) => ({ fault })) },
  { weight: 2, arbitrary: outsideStep.map((outside) => ({ outside })) },
);

const profile = oneOf('ios', 'android');

export const histories = fc.record({
  profiles: fc.oneof(
    { weight: 1, arbitrary: fc.tuple(profile) },
    { weight: 3, arbitrary: fc.tuple(profile, profile) },
  ),
  sharedCalendar: fc.boolean(),
  eventRule: fc.boolean(),
  steps: fc.array(step, { minLength: FEWEST_STEPS, maxLength: FEWEST_STEPS + 15, size: 'max' }),
});

export type History = ValueOf<typeof histories>;

/** The same seed always gives the same history. */
export function historyOf(seed: number, run: number): History {
  return fc.sample(histories, {
    seed: Math.imul(seed, 1_000_003) + run,
    numRuns: 1,
    unbiased: true,
  })[0]!;
}
