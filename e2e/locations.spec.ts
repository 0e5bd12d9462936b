import { datesIn } from '@skykept/core';
import { PLACES } from '@test/support/backend';
import { gate } from '@test/support/phone-scene';

import { expect, test } from './support/fixtures';
import { day, TODAY } from './support/phone';

async function tapsOf(phone, steps) {
  await phone.page.evaluate(() => {
    window.taps = 0;
    addEventListener('pointerdown', () => (window.taps += 1), { capture: true });
  });
  await steps();
  return phone.page.evaluate(() => window.taps);
}

test('a week in Oslo, entered after coming home, takes under ten taps', async ({
  phone,
  backend,
}) => {
  backend.weather.script({ place: PLACES.oslo }, { each: { tempC: -3 } });
  await phone.onboardDaysAgo(9);
  await phone.typeTemperatures(day(-3), '30', '20');
  await phone.save();

  const taps = await tapsOf(phone, async () => {
    await phone.pickPlace(day(-1), 'Oslo');
    await phone.tap('Show location in event', 'switch');
    await phone.tap(/^Apply to more days/);
    await phone.tap('Wednesday 7 April 2027');
    await phone.tap('Done');
    await phone.save();
  });

  expect(taps).toBe(8);
  for (const date of datesIn({ from: day(-7), to: day(-1) })) {
    await phone
      .expectEvent(date, 'title')
      .toContain(date === day(-3) ? '30°/20° · Oslo' : '-3°/-3° · Oslo');
  }
  await phone.expectEvent(day(-8), 'title').toMatch(/°$/);
  await phone.expectEvent(TODAY, 'title').toMatch(/°$/);
});

test.describe('three days into a trip', () => {
  test.beforeEach(async ({ phone }) => {
    await phone.onboard();
    await phone.pickPlace(TODAY, 'Oslo');
    await phone.tap('Show location in event', 'switch');
    await phone.save();
    await phone.passTo(day(3));
    await phone.expectEvent(day(3), 'title').toMatch(/· Oslo$/);
  });

  test('“Back in Lisbon?” ends it in two taps', async ({ phone }) => {
    const taps = await tapsOf(phone, async () => {
      await phone.tap('Back in Lisbon?');
      await phone.tap('Back since today');
    });

    expect(taps).toBe(2);
    await expect(phone.row(day(3))).toContainText('Lisbon');
    await phone.expectEvent(day(3), 'title').toMatch(/°$/);
    await expect(phone.row(day(2))).toContainText('Oslo');
  });

  test('“Back in Lisbon?” mends the days since the return', async ({ phone }) => {
    await phone.tap('Back in Lisbon?');
    await phone.tap('Friday 16 April 2027');
    await phone.tap('Back since 16 Apr');

    await phone.expectEvent(day(2), 'title').toMatch(/°$/);
    await expect(phone.row(day(2))).not.toContainText('Oslo');
    await expect(phone.row(day(1))).toContainText('Oslo');
  });
});

test('a new default offers to move today, and leaves past days be', async ({ phone }) => {
  await phone.onboardDaysAgo(1);
  await phone.menu('Settings');
  await phone.tap(/^Default location/);
  await phone.search('Rome');
  await phone.tap('Move today');
  await phone.tap('Close');

  await expect(phone.row(TODAY)).toContainText('Rome');
  await expect(phone.row(day(-1))).toContainText('Lisbon');
  await phone.row(day(-1)).click();
  await expect(phone.find('radiogroup', 'Location').getByRole('radio')).toHaveText([
    'RomeDefault',
    'Lisbon',
  ]);
});

test('a move that cannot be fetched says why, saves the note, and can be tried again', async ({
  phone,
  backend,
}) => {
  backend.weather.script({ place: PLACES.oslo }, { fail: 502 });
  await phone.onboard();
  await phone.pickPlace(TODAY, 'Oslo');
  await phone.type('Note', 'Off to Norway');
  await phone.tap('Save');

  await expect(phone.text('The day keeps its place and weather')).toBeVisible();
  await phone.expectEvent(TODAY, 'notes').toContain('Off to Norway');
  await expect(phone.row(TODAY)).not.toContainText('Oslo');

  backend.weather.reset();
  await phone.save();
  await expect(phone.row(TODAY)).toContainText('Oslo');
});

test.describe('the search box', () => {
  test.beforeEach(async ({ phone }) => {
    await phone.allowCalendar();
    await phone.tap('Choose later');
  });

  test('answers from the first character, and says when nothing matches', async ({ phone }) => {
    await phone.type('Town or city', 'r');
    await expect(phone.find('button', 'Rome, Lazio, Italy')).toBeVisible();
    await phone.type('Town or city', 'rxq');
    await expect(phone.text('No places found')).toBeVisible();
    await expect(phone.find('link', /GeoNames/)).toBeVisible();
  });

  test('waits out a first launch with no network', async ({ phone }) => {
    await phone.page.context().setOffline(true);
    await phone.type('Town or city', 'Oslo');
    await expect(phone.text('You are offline')).toBeVisible();
    await phone.page.context().setOffline(false);
    await expect(phone.find('button', /^Oslo, /)).toBeVisible();
  });

  test('offers to try again when the server fails', async ({ phone }) => {
    await phone.dev('setBackend', 'failing');
    await phone.type('Town or city', 'Oslo');
    await expect(phone.text('Search did not work')).toBeVisible();
    await phone.dev('setBackend', 'working');
    await phone.tap('Try again');
    await expect(phone.find('button', /^Oslo, /)).toBeVisible();
  });

  test('drops a reply that arrives after a later one', async ({ phone }) => {
    const { page } = phone;
    const slowReply = gate();
    await page.route(/geocode\?q=Rome/, (route) => slowReply.opened.then(() => route.continue()));
    await Promise.all([page.waitForRequest(/q=Rome/), phone.type('Town or city', 'Rome')]);
    await phone.type('Town or city', 'Oslo');
    await expect(phone.find('button', /^Oslo, /)).toBeVisible();

    const [late] = await Promise.all([page.waitForResponse(/q=Rome/), slowReply.open()]);
    await late.finished();
    await phone.tap(/^Oslo, /);
    await phone.startTrial();
    await expect(phone.row(TODAY)).toContainText('Oslo');
  });
});
