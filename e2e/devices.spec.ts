import { expect, test } from './support/fixtures';
import { day, TODAY } from './support/phone';

async function showCode(phone) {
  await phone.menu('Settings');
  await phone.tap('Show a link code');
  return phone.page.getByTestId('link-code').innerText();
}

async function remove(phone, date) {
  await phone.row(date).click();
  await phone.tap('Delete');
  await expect(phone.row(date)).toBeHidden();
}

async function logOf(phone) {
  return (await phone.calendar('events')).map(({ firstDay, title, notes }) => ({
    firstDay,
    title,
    notes,
  }));
}

test('two linked devices end up alike after each edits and deletes offline', async ({
  newPhone,
}) => {
  test.slow();
  const first = await newPhone();
  const second = await newPhone({ profile: 'android' });
  await first.onboardDaysAgo(4);
  await second.onboard('Paris');

  const code = await showCode(first);
  await second.menu('Settings');
  await second.tap('Enter a link code');
  await second.type('Link code', ` ${code.toLowerCase()} `);
  await second.tap('Link devices');
  for (const phone of [first, second]) {
    await expect(phone.text('Linked with 1 other device.')).toBeVisible();
    await expect(phone.text('Lisbon, Portugal')).toBeVisible();
    await phone.tap('Close');
    await phone.expectEvent(day(-4), 'title').toContain('°');
    await phone.page.context().setOffline(true);
  }

  await first.writeNote(day(-1), 'Typed on the first');
  await remove(first, day(-2));
  await first.menu('Settings');
  await first.tap('°F', 'radio');
  await expect(first.text(/\d changes waiting/)).toBeVisible();
  await first.tap('Close');

  await remove(second, day(-3));
  await second.typeTemperatures(TODAY, '30', '20');
  await second.save();
  await second.page.context().setOffline(false);
  await second.pickPlace(day(-1), 'Oslo');
  await second.save();

  await first.page.context().setOffline(false);
  for (const phone of [first, second]) {
    await expect(async () => {
      await phone.menu('Refresh');
      await expect(phone.row(day(-1))).toContainText(/Oslo.*Note/, { timeout: 2_000 });
      await expect(phone.row(TODAY)).toContainText('86°', { timeout: 2_000 });
      await expect(phone.text('11–12 Apr not recorded')).toBeVisible({ timeout: 2_000 });
    }).toPass();
    await phone.expectEvent(day(-1), 'notes').toContain('Typed on the first');
  }
  await expect(async () => {
    const log = await logOf(first);
    expect(log.map(({ firstDay }) => firstDay)).toEqual([day(-4), day(-1), TODAY]);
    expect(await logOf(second)).toEqual(log);
  }).toPass();

  await second.menu('Settings');
  await second.tap('Stop syncing with the others');
  await second.tap('Stop syncing');
  await expect(second.text('Only this device uses your log.')).toBeVisible();
  expect(await logOf(second)).toHaveLength(3);
});

test('a calendar that holds a log offers to link, which finishes onboarding', async ({
  newPhone,
}) => {
  const first = await newPhone();
  await first.onboard('Rome');
  const [{ title, notes }] = await first.calendar('events');
  const second = await newPhone();
  await second.calendar('addEvent', { calendar: 'home', title, notes, firstDay: TODAY });

  await second.allowCalendar();
  await second.tap('Home', 'radio');
  await second.tap('Use it and link devices');
  await second.type('Link code', await showCode(first));
  await second.tap('Link devices');
  await second.startTrial();

  await expect(second.row(TODAY)).toContainText('Rome');
  expect(await second.calendar('events')).toHaveLength(1);
});
