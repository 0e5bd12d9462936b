import { localDate } from '@/services/clock';
import { PROFILES, clockIn, phoneWith, phoneWithLog, textFor } from '@test/calendar/calendar-rig';

const ZONES = ['America/Los_Angeles', 'Europe/Lisbon', 'Asia/Kolkata', 'Pacific/Kiritimati'];

describe.each(PROFILES)('on %s', (profile) => {
  async function expectOneDay(zone, date, time) {
    const clock = clockIn(zone, `${date}T${time}`);
    const { world, key, log } = await phoneWithLog(profile, { clock });

    await log.create(localDate(clock), textFor(date));

    expect(world.events()).toMatchObject([{ allDay: true, firstDay: date, lastDay: date }]);
    for (const readerProfile of PROFILES) {
      for (const readerZone of [zone, ...ZONES]) {
        const reader = phoneWith(readerProfile, { world, clock: clockIn(readerZone) });
        const opened = await reader.service.open(await reader.refOf(key));
        const events = await opened.listMarked({ from: date, to: date });
        expect(events).toMatchObject([{ date, onItsDate: true }]);
      }
    }
  }

  test.each(ZONES.flatMap((zone) => ['00:30', '23:30'].map((time) => [zone, time])))(
    'an event written in %s at %s lands on that date alone, for a reader in any zone',
    async (zone, time) => {
      await expectOneDay(zone, '2026-06-10', time);
      await expectOneDay(zone, '2026-12-31', time);
    },
  );

  test.each([
    ['America/Los_Angeles', '2026-03-08'],
    ['Europe/Lisbon', '2026-10-25'],
    ['America/Santiago', '2026-09-05'],
    ['America/Santiago', '2026-09-06'],
    ['America/Santiago', '2026-04-04'],
  ])('a change of the clocks in %s does not move the event of %s', (zone, date) =>
    expectOneDay(zone, date, '12:00'),
  );
});

test.each(['۰۱۲۳۴۵۶۷۸۹', '০১২৩৪৫৬৭৮৯'])(
  'Android finds its events with times in %s',
  async (digits) => {
    const date = '2026-06-19';
    const { log } = await phoneWithLog('android', { digits });
    await log.create(date, textFor(date));
    expect(await log.listMarked({ from: date, to: date })).toMatchObject([
      { date, onItsDate: true },
    ]);
  },
);
