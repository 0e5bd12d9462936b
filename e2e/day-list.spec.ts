import { expect, test } from './support/fixtures';
import { day, TODAY } from './support/phone';

test('a day last March is three taps away', async ({ phone }) => {
  await phone.onboardDaysAgo(55);
  await phone.tap('Jump to a month');
  await phone.tap('March 2027');
  await phone.tap(/^Monday 29 March 2027/);
  await expect(phone.find('heading', '29 March 2027')).toBeVisible();

  await phone.tap('Close');
  await phone.tap('Back to today');
  await expect(phone.row(TODAY)).toBeInViewport();
});

test('loading later days keeps the place in the list', async ({ phone }) => {
  await phone.onboardDaysAgo(30);
  await phone.tap('Jump to a month');
  await phone.tap('March 2027');
  await phone.tap('Load later');

  await expect(phone.find('button', 'Load later')).toBeHidden();
  await expect(phone.row('2027-04-01')).toBeAttached();
  await expect(phone.row('2027-03-30')).toBeInViewport();
});

test('scrolling to the start of the log keeps few rows mounted', async ({ phone }) => {
  await phone.onboardDaysAgo(60);
  const rows = phone.page.getByTestId(/^day-/);
  let mostMounted = 0;

  await phone.page.mouse.move(195, 500);
  await expect(async () => {
    await phone.page.mouse.wheel(0, 500);
    mostMounted = Math.max(mostMounted, await rows.count());
    await expect(phone.row(day(-60))).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [50] });
  expect(mostMounted).toBeLessThan(35);

  await phone.tap('Add 14 earlier days');
  await phone.expectEvent(day(-74), 'title').toContain('°');
});

test('the row for a gap brings a deleted day back', async ({ phone }) => {
  await phone.onboardDaysAgo(2);
  await phone.row(day(-1)).click();
  await phone.tap('Delete');
  await phone.tap('13 Apr not recorded. Add');

  await expect(phone.row(day(-1))).toContainText('°');
  await phone.expectEvent(day(-1), 'title').toContain('°');
});

test('a deleted calendar asks for another, which is then filled', async ({ phone }) => {
  await phone.onboardDaysAgo(2);
  const [{ calendar }] = await phone.calendar('events');
  await phone.calendar('deleteCalendar', calendar);
  await phone.dev('returnToApp');

  await expect(phone.text('Your calendar was deleted')).toBeInViewport();
  await phone.tap('Choose a calendar');
  await phone.tap('Home', 'radio');
  await expect.poll(() => phone.calendar('events', 'home')).toHaveLength(3);
});

test('a failing server shows the banner, and trying again clears it', async ({ phone }) => {
  await phone.onboard();
  await phone.dev('setBackend', 'unreachable');
  await phone.dev('setToday', day(1));
  await expect(phone.row(day(1))).toContainText('Could not get the weather');
  await expect(phone.text('Offline — showing saved days')).toBeVisible();

  await phone.dev('setBackend', 'working');
  await phone.tap('Try again');
  await expect(phone.row(day(1))).toContainText('°');
  await expect(phone.text('Offline — showing saved days')).toBeHidden();
});

test('a reinstall reads its days back, in the unit that is confirmed', async ({ phone }) => {
  await phone.onboardDaysAgo(2);
  await phone.menu('Settings');
  await phone.tap('°F', 'radio');
  await expect(phone.find('radio', '°F')).toBeChecked();
  await phone.tap('Close');
  await phone.typeTemperatures(day(-1), '50', '41');
  await phone.type('Note', 'Before the new phone');
  await phone.save();
  await phone.expectEvent(day(-1), 'notes').toContain('Before the new phone');

  await phone.restart('reinstall');
  await phone.allowCalendar();
  await phone.tap('Weather', 'radio');
  await expect(phone.text('already holds 3 days')).toBeVisible();
  await phone.tap('°F', 'radio');
  await phone.tap('Use this calendar');
  await phone.search('Lisbon');

  await expect(phone.row(day(-1))).toContainText('50°/41°');
  await phone.menu('Settings');
  await phone.tap('°C', 'radio');
  await phone.tap('Close');
  await expect(phone.row(day(-1))).toContainText('10°/5°');
  await phone.row(day(-1)).click();
  await expect(phone.find('textbox', 'Note')).toHaveValue('Before the new phone');
});

test('a second tab says why it cannot open, and opens once the first is closed', async ({
  phone,
}) => {
  const tab = await phone.page.context().newPage();
  await tab.goto('/');
  await expect(tab.getByText('open in another tab')).toBeVisible();

  await phone.page.close();
  await expect(tab.getByRole('button', { name: 'Allow calendar access' })).toBeVisible();
});

test.describe('with made-up weather', () => {
  test.use({ sample: true });

  test('every day says that it is a sample', async ({ phone }) => {
    await phone.onboardDaysAgo(1);
    await expect(phone.row(TODAY)).toContainText('Sample weather');
    await expect(phone.row(day(-1))).toContainText('Sample weather');
  });
});
