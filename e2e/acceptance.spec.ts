import { PLACES } from '@test/support/backend';
import { breezy, firstHours, showery } from '@test/app/support/weather-scripts';

import { expect, PROFILES, test } from './support/fixtures';
import { day, TODAY } from './support/phone';

for (const profile of PROFILES) {
  test.describe(`with the ${profile} calendar`, () => {
    test.use({ profile });

    test('a fresh install puts today in the calendar, and a reload adds no second event', async ({
      phone,
    }) => {
      await phone.onboard();
      const [event] = await phone.calendar('events');
      const calendars = await phone.calendar('calendars');
      expect(calendars.find(({ key }) => key === event.calendar).title).toBe('Weather');
      expect(event).toMatchObject({ allDay: true, firstDay: TODAY, lastDay: TODAY });
      expect(event.title).toMatch(/^\p{Extended_Pictographic}.* -?\d+°\/-?\d+°$/u);

      await phone.page.reload();
      await phone.writeNote(TODAY, 'After the reload');
      await phone.expectEvent(TODAY, 'notes').toContain('After the reload');
      expect(await phone.calendar('events')).toMatchObject([{ key: event.key }]);
    });

    test('denied access leaves an Authorize button that asks again', async ({ phone }) => {
      await phone.tap('Allow calendar access');
      await phone.answerSystem("Don't Allow");
      await expect(phone.text('No calendar access')).toBeVisible();
      await phone.tap('Continue');
      await phone.search('Lisbon');
      await phone.startTrial();
      await expect(phone.text('No calendar access')).toBeVisible();

      await phone.tap('Authorize Calendar Access');
      if (profile === 'ios') await phone.tap('Open Settings');
      await phone.answerSystem(profile === 'ios' ? 'Full Access' : 'Allow');
      if (profile === 'ios') await phone.tap('Choose a calendar');
      await phone.tap('Personal', 'radio');

      await phone.expectEvent(TODAY, 'title').toContain('°');
      await expect(phone.find('button', 'Menu')).toBeVisible();
      await expect(phone.find('button', 'Authorize Calendar Access')).toBeHidden();
    });

    test('rain is in the note until precipitation is turned off', async ({ phone, backend }) => {
      backend.weather.script({ date: TODAY }, showery);
      await phone.onboard();
      await phone.expectEvent(TODAY, 'notes').toContain('Rain 70%, 5 mm');

      await phone.menu('Settings');
      await phone.tap('Include precipitation', 'switch');
      await phone.tap('Close');
      await phone.menu('Refresh');
      await phone.expectEvent(TODAY, 'notes').toMatch(/^[^%]+\[wx:/);
    });

    test('only a breezy day has a gust line', async ({ phone, backend }) => {
      backend.weather.script({ date: TODAY }, breezy(50));
      backend.weather.script({ date: day(1) }, breezy(20));
      await phone.onboard();
      await phone.passTo(day(1));

      await phone.expectEvent(TODAY, 'notes').toContain('Gusts 50 km/h');
      await phone.expectEvent(day(1), 'notes').not.toContain('Gusts');
    });

    test('a high below the low is refused, and nothing is saved', async ({ phone }) => {
      await phone.onboard();
      const before = await phone.eventsOn(TODAY);
      await phone.typeTemperatures(TODAY, '10', '12');
      await phone.type('Note', 'Still here');
      await phone.tap('Save');

      await expect(phone.text(/^The high must be at least the low/)).toBeInViewport();
      await expect(phone.find('textbox', /^High/)).toHaveValue('10');
      await expect(phone.find('textbox', 'Note')).toHaveValue('Still here');
      await expect(phone.row(TODAY)).not.toContainText(/Custom|Note/);
      expect(await phone.eventsOn(TODAY)).toEqual(before);
    });

    test('custom values survive a refresh', async ({ phone, backend }) => {
      await phone.onboard();
      await phone.typeTemperatures(TODAY, '31', '−2,4');
      await phone.save();
      await phone.passTo(day(1));

      backend.weather.script({}, { each: { tempC: 7 } });
      await phone.menu('Refresh');
      await phone.expectEvent(day(1), 'title').toContain('7°/7°');
      await phone.expectEvent(TODAY, 'title').toContain('31°/-2°');
      await expect(phone.row(TODAY)).toContainText('31°/-2°');
    });

    test('a day moved to Oslo names it in its title and its badge', async ({ phone, backend }) => {
      backend.weather.script({ place: PLACES.oslo }, { each: { tempC: -3 } });
      await phone.onboardDaysAgo(1);
      await phone.pickPlace(day(-1), 'Oslo');
      await phone.tap('Show location in event', 'switch');
      await phone.save();

      await phone.expectEvent(day(-1), 'title').toMatch(/-3°\/-3° · Oslo$/);
      await expect(phone.row(day(-1)).getByText('Oslo')).toBeVisible();
      await expect(phone.row(TODAY)).toContainText('Lisbon');
    });

    test('at midnight, the new day takes the place of an all-day event', async ({ phone }) => {
      await phone.onboard();
      await phone.menu('Settings');
      await phone.tap(/^All-day event/, 'radio');
      await phone.tap('Close');
      await phone.calendar('addEvent', {
        calendar: 'personal',
        title: 'Holiday',
        location: 'Rome',
        firstDay: day(1),
      });

      await phone.page.clock.setSystemTime(`${day(1)}T00:00:01+01:00`);
      await expect(phone.row(day(1))).toContainText('Rome');
      await phone.expectEvent(day(1), 'title').toMatch(/· Rome$/);
    });

    test('a day with ten hours of data is told from those hours', async ({ phone, backend }) => {
      backend.weather.script({ date: TODAY }, firstHours(10));
      await phone.onboard();

      await phone.expectEvent(TODAY, 'title').toMatch(/ 9°\/0°$/);
      await phone.row(TODAY).click();
      await expect(phone.text('Based on the 10 hours of data available.')).toBeVisible();
    });

    test('after the trial, Refresh opens the Paywall and the rows stay', async ({ phone }) => {
      await phone.onboard();
      await phone.dev('setToday', day(15));
      await expect(phone.text('Your free trial has ended')).toBeVisible();

      await phone.menu('Refresh');
      await expect(phone.find('button', 'Subscribe yearly')).toBeVisible();
      await expect(phone.find('button', /free trial/)).toBeHidden();
      await phone.tap('Close');
      await expect(phone.row(TODAY)).toBeVisible();
      expect(await phone.calendar('events')).toHaveLength(1);
    });

    test('opened offline, it shows saved days and a banner, and cannot refresh', async ({
      phone,
    }) => {
      await phone.onboard();
      await phone.dev('setOnline', false);
      await phone.page.reload();

      await expect(phone.text('Offline — showing saved days')).toBeVisible();
      await expect(phone.row(TODAY)).toContainText('°');
      await expect(phone.find('button', 'Add 14 earlier days')).toBeDisabled();
      await phone.tap('Menu');
      await expect(phone.find('menuitem', 'Refresh')).toBeDisabled();

      await phone.dev('setOnline', true);
      await phone.tap('Refresh', 'menuitem');
      await expect(phone.page.getByText('Offline — showing saved days')).toBeHidden();
    });

    test('deleting a day removes its event and its row', async ({ phone }) => {
      await phone.onboardDaysAgo(2);
      await phone.row(day(-1)).click();
      await phone.tap('Delete');

      await expect(phone.row(day(-1))).toBeHidden();
      await expect.poll(() => phone.eventsOn(day(-1))).toEqual([]);
      expect(await phone.calendar('events')).toHaveLength(2);
    });
  });
}
