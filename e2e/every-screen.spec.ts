import { firstHours } from '@test/app/support/weather-scripts';
import { gate } from '@test/support/phone-scene';

import { expect, LONG_PLACE, test } from './support/fixtures';
import { enlargeText, inspect } from './support/inspect';
import { day, TODAY } from './support/phone';

const SIZES = [
  { width: 320, height: 568, textScale: 1 },
  { width: 390, height: 844, textScale: 1 },
  { width: 430, height: 932, textScale: 1 },
  { width: 320, height: 640, textScale: 1.35 },
];

const LONG_NOTE =
  'We walked along the river until the rain came, then sat it out in a bakery. '.repeat(12);

for (const { textScale, ...viewport } of SIZES) {
  test.describe(`${viewport.width} wide${textScale > 1 ? ' with large text' : ''}`, () => {
    let phone;

    /** Waits for the words, brings them into view and inspects the screen. */
    async function see(words: string | RegExp, name: string) {
      await phone.text(words).last().scrollIntoViewIfNeeded();
      await inspect(phone.page, name);
    }

    test.beforeEach(async ({ newPhone }) => {
      test.slow();
      phone = await newPhone({ viewport });
      await enlargeText(phone.page, textScale);
    });

    test('onboarding and the Paywall are accessible and fit', async () => {
      await see('Keep the weather', 'welcome');
      await phone.tap('Allow calendar access');
      await phone.answerSystem("Don't Allow");
      await see('No calendar access', 'calendar-denied');
      await phone.tap('Authorize Calendar Access');
      await see('Allow access in Settings', 'access-blocked');
      await phone.tap('Open Settings');
      await phone.answerSystem('Full Access');
      await see('Create “Weather”', 'calendars');
      await phone.tap(/^Create “Weather”/);
      await see('Where are you', 'search-blank');
      await phone.type('Town or city', 'Zzz');
      await see('No places found', 'search-none');
      await phone.type('Town or city', 'S');
      await see('Sydney', 'search-results');
      await phone.search(LONG_PLACE.name);
      await see('Start 14-day', 'paywall');
      await phone.dev('setNextPurchase', 'refused');
      await phone.tap('Subscribe yearly');
      await see('The store declined', 'paywall-refused');
      await phone.tap('Close');
      await see('No days recorded yet', 'list-empty');
      await phone.tap(/^No days recorded yet/);
      await phone.startTrial();
      await phone.expectEvent(TODAY, 'title').toContain('°');

      await phone.restart('reinstall');
      await enlargeText(phone.page, textScale);
      await phone.allowCalendar();
      await phone.tap(/^Weather/, 'radio');
      await see('Weather log found', 'log-found');
    });

    test('the Day Sheet is accessible and fits', async ({ backend }) => {
      await phone.onboardDaysAgo(5);
      await phone.row(day(-1)).click();
      await see('In your calendar', 'day');
      await phone.tap('Custom', 'radio');
      while (await phone.find('button', 'Add Rainbow').isEnabled()) await phone.tap('Add Rainbow');
      await see(/^Emoji, up to/, 'day-custom');
      await phone.type(/^High/, '-88');
      await phone.type(/^Rain chance/, '140');
      await phone.tap('Save');
      await see(/^Enter a chance/, 'day-invalid');
      await phone.type(/^Low/, '-89');
      await phone.type(/^Rain chance/, '100');
      await phone.type('Note', LONG_NOTE);
      await phone.tap('Search new…');
      await phone.search(LONG_PLACE.name);
      await phone.tap('Show location in event', 'switch');
      await see('This day only', 'day-location');
      await phone.tap(/^Apply to more days/);
      await phone.tap('Saturday 10 April 2027');
      await phone.tap('Wednesday 14 April 2027');
      await see('5 days', 'trip');
      await phone.tap('Done');
      await see('In your calendar', 'day-long');
      await phone.tap('Close');
      await see('Discard your changes?', 'discard');
      await phone.tap('Keep editing');
      backend.weather.script({ date: day(-3) }, { fail: 502, times: 1 });
      await phone.tap('Save');
      await see('1 day could not be moved', 'day-failed');
      await phone.save();
      await see('Back in Lisbon?', 'list-away');
      await see('-88°/-89°', 'list-long');
      await phone.passTo(day(3));
      await phone.tap('Back in Lisbon?');
      await see('April 2027', 'back-home');
    });

    test('the Day List and its troubles are accessible and fit', async ({ backend }) => {
      backend.weather.script({ date: day(-1) }, { hours: [] });
      backend.weather.script({ date: TODAY }, firstHours(16));
      await phone.onboardDaysAgo(20);
      await see('Today', 'list');
      await phone.tap('Jump to a month');
      await see('December', 'months');
      await phone.tap('March 2027');
      await see('Back to today', 'list-month');
      await phone.tap('Back to today');
      await phone.row(day(-1)).click();
      await see('You can enter this day yourself', 'day-no-data');
      await phone.tap('Delete');
      await see('13 Apr not recorded', 'list-gap');

      const replies = gate();
      backend.weather.script({}, { delay: replies.opened, fail: 502 });
      await phone.dev('setToday', day(3));
      await expect(phone.text(/of \d days/)).toBeVisible();
      await see('Today', 'list-loading');
      replies.open();
      await see('Offline — showing saved days', 'list-failed');
      await phone.dev('setOnline', false);
      await phone.dev('setPermission', 'denied');
      await phone.dev('setEntitlement', 'lapsed');
      await see('No calendar access', 'list-troubles');
      await phone.tap('Menu');
      await see('Support', 'menu');
    });

    test('Settings is accessible and fits', async () => {
      await phone.onboard(LONG_PLACE.name);
      await phone.menu('Settings');
      await see('Default location', 'settings');
      await see('Include wind', 'settings-units');
      await see('Write to us', 'settings-devices');
      await see(/^Skykept \d/, 'settings-about');
      await phone.tap('Show a link code');
      await see('It works once', 'show-code');
      await phone.tap('Done');
      await phone.tap('Enter a link code');
      await phone.type('Link code', 'AAAA AAAA');
      await phone.tap('Link devices');
      await expect(phone.find('textbox', 'Link code')).toHaveAttribute('aria-invalid', 'true');
      await see('Link devices', 'enter-code');
      await phone.tap('Close');
      await phone.tap(/^Calendar, /);
      await phone.tap('Work', 'radio');
      await see('Move your log', 'change-calendar');
    });
  });
}
