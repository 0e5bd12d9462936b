import { expect, test } from './support/fixtures';
import { day, TODAY } from './support/phone';

test.describe('with a note half typed', () => {
  test.beforeEach(async ({ phone }) => {
    await phone.onboard();
    await phone.row(TODAY).click();
    await phone.type('Note', 'Half a thought');
  });

  test('every way of closing the sheet asks first', async ({ phone }) => {
    const { page } = phone;
    const waysOut = [
      () => phone.tap('Close'),
      () => page.mouse.click(195, 6),
      () => page.keyboard.press('Escape'),
      () => phone.find('heading', 'Today').dragTo(phone.find('button', 'Save')),
      () => page.evaluate(() => history.back()),
    ];
    for (const leave of waysOut) {
      await leave();
      await phone.tap('Keep editing');
      await expect(phone.find('textbox', 'Note')).toHaveValue('Half a thought');
    }

    await phone.tap('Close');
    await phone.tap('Discard');
    await phone.row(TODAY).click();
    await expect(phone.find('textbox', 'Note')).toHaveValue('');
    await phone.tap('Close');
    await expect(phone.find('button', 'Menu')).toBeVisible();
  });

  test('a search for a place leaves it intact', async ({ phone }) => {
    await phone.tap('Search new…');
    await phone.search('Oslo');
    await expect(phone.find('radio', 'Oslo')).toBeChecked();
    await phone.save();
    await phone.expectEvent(TODAY, 'notes').toContain('Half a thought');
  });

  test('a Paywall that opens on Save leaves it intact', async ({ phone }) => {
    await phone.dev('setEntitlement', 'lapsed');
    await phone.tap('Save');
    await phone.find('dialog', 'Keep every day').getByRole('button', { name: 'Close' }).click();
    await expect(phone.find('textbox', 'Note')).toHaveValue('Half a thought');

    await phone.tap('Save');
    await phone.tap(/^Monthly/, 'radio');
    await phone.tap('Subscribe monthly');
    await phone.save();
    await phone.expectEvent(TODAY, 'notes').toContain('Half a thought');
  });

  test('the preview shows the event that Save then writes', async ({ phone }) => {
    await phone.tap('Custom', 'radio');
    await phone.tap('Add Rainbow');
    await phone.type(/^High/, '28');
    await phone.type(/^Amount/, '2,5');
    await phone.tap('Show location in event', 'switch');
    const preview = phone.page.getByTestId('event-card');
    await expect(preview).toContainText(/🌈 28°.* · Lisbon.*2\.5 mm.*Half a thought/s);
    const shown = await preview.innerText();

    await phone.save();
    await phone.expectEvent(TODAY, 'title').toContain('🌈');
    const [{ title, notes }] = await phone.eventsOn(TODAY);
    expect(`${title}\n${notes}`).toBe(`${shown}\n[wx:${TODAY}]`);
  });

  test('deleting asks first, and the empty list offers today again', async ({ phone }) => {
    await phone.tap('Delete');
    await phone.tap('Delete day');
    await expect.poll(() => phone.calendar('events')).toEqual([]);
    await phone.tap(/^No days recorded yet — Add today/);
    await phone.expectEvent(TODAY, 'title').toContain('°');
  });
});

test('a day with no data can be entered by hand', async ({ phone, backend }) => {
  backend.weather.script({ date: day(-1) }, { hours: [] });
  await phone.onboardDaysAgo(3);
  await expect(phone.row(day(-1))).toContainText('No data');

  await phone.typeTemperatures(day(-1), '12', '4');
  await phone.tap('Save');
  await expect(phone.text(/^Pick 1 to 4 emoji/)).toBeVisible();
  await phone.tap('Add Fog');
  await phone.save();
  await phone.expectEvent(day(-1), 'title').toBe('🌫️ 12°/4°');
});
