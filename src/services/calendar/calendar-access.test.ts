import { JUNE, PROFILES, phoneWith, phoneWithLog } from '@test/calendar/calendar-rig';

function unasked(profile, answer) {
  const rig = phoneWith(profile);
  rig.phone.setPermission('undetermined');
  rig.phone.answerDialog(answer);
  return rig;
}

test.each(PROFILES)('a grant is reported at once on %s', async (profile) => {
  const { service } = unasked(profile, 'allow');
  expect(await service.getAccess()).toBe('askable');
  expect(await service.requestAccess()).toBe('granted');
});

test('iOS is blocked after one refusal', async () => {
  const { service, phone } = unasked('ios', 'deny');
  expect(await service.requestAccess()).toBe('blocked');
  expect(await service.requestAccess()).toBe('blocked');
  expect(phone.dialogsShown()).toBe(1);
});

test('Android is blocked after two refusals', async () => {
  const { service } = unasked('android', 'deny');
  expect(await service.requestAccess()).toBe('askable');
  expect(await service.requestAccess()).toBe('blocked');
});

test('write-only access can be upgraded, though iOS says it cannot ask again', async () => {
  const { service, phone } = unasked('ios', 'writeOnly');
  expect(await service.requestAccess()).toBe('blocked');
  phone.answerDialog('allow');
  expect(await service.requestAccess()).toBe('granted');
});

test.each([
  ['ios', 'denied'],
  ['ios', 'writeOnly'],
  ['android', 'denied'],
])('%s with %s access fails, and never reports the calendar gone', async (profile, permission) => {
  const { service, phone, ref } = await phoneWithLog(profile);
  phone.setPermission(permission);
  for (const attempt of [
    () => service.open(ref),
    () => service.listWritable(),
    () => service.createWeatherCalendar(),
    () => service.listPlacedEvents(JUNE, ref),
  ]) {
    await expect(attempt()).rejects.toMatchObject({
      kind: 'calendar',
      message: expect.stringContaining('full access'),
    });
  }
});

test('access cut to write-only just after the check does not look like a deletion', async () => {
  const { service, phone, ref } = await phoneWithLog('ios');
  phone.intercept({ after: () => phone.setPermission('writeOnly') });
  await expect(service.open(ref)).rejects.toThrow('full access');
});
