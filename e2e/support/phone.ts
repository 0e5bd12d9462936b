import { expect } from '@playwright/test';
import type { Page } from '@playwright/test';
import { addDays } from '@skykept/core';

export const TODAY = '2027-04-14';

/** The date that many days after `TODAY`. */
export const day = (offset: number) => addDays(TODAY, offset);

export const USUAL_DEVICE = {
  locale: 'en-GB',
  reducedMotion: 'reduce',
  timezoneId: 'Europe/Lisbon',
  viewport: { width: 390, height: 844 },
} as const;

/** The app in one browser profile, as a person uses it. */
export class Phone {
  constructor(readonly page: Page) {}

  /** What lies under a sheet or a dialog is hidden from roles, as it is from a screen reader. */
  find(role, name: string | RegExp) {
    return this.page.getByTestId('app').getByRole(role, { name, exact: true });
  }

  tap(name: string | RegExp, role = 'button') {
    return this.find(role, name).click();
  }

  type(label: string | RegExp, text: string) {
    return this.find('textbox', label).fill(text);
  }

  text(words: string | RegExp) {
    return this.page
      .getByTestId('app')
      .getByText(words)
      .and(this.page.locator(':not([aria-hidden=true] *)'));
  }

  row(date: string) {
    return this.page.getByTestId(`day-${date}`);
  }

  /** Calls one of the dev panel's controls. */
  dev(control: string, ...args: unknown[]) {
    return this.page.evaluate(
      ([name, given]) => window.skykeptDev[name](...given),
      [control, args],
    );
  }

  /** Calls a control that restarts the app. */
  async restart(control: string, ...args: unknown[]) {
    await Promise.all([this.page.waitForEvent('load'), this.dev(control, ...args)]);
  }

  /** Reads or changes the simulated calendar, as another app would. */
  calendar(method: string, ...args: unknown[]) {
    return this.page.evaluate(
      ([name, given]) => window.skykeptDev.world[name](...given),
      [method, args],
    );
  }

  async eventsOn(date: string) {
    return (await this.calendar('events')).filter(({ notes }) => notes.includes(`[wx:${date}]`));
  }

  /** Waits on a field of the day's one event. */
  expectEvent(date: string, field: 'title' | 'notes') {
    return expect.poll(
      async () => {
        const events = await this.eventsOn(date);
        return events.length === 1 ? events[0][field] : `${events.length} events`;
      },
      { intervals: [100, 250], timeout: 60_000 },
    );
  }

  answerSystem(button: string) {
    return this.page
      .locator('.system-dialog')
      .getByRole('button', { name: button, exact: true })
      .click();
  }

  async install(profile: string) {
    await this.page.goto('/');
    await expect(this.find('button', 'Allow calendar access')).toBeVisible();
    if (profile !== 'ios') await this.restart('setProfile', profile);
  }

  async allowCalendar() {
    await this.tap('Allow calendar access');
    await this.answerSystem('Allow');
  }

  async search(name: string) {
    await this.type('Town or city', name);
    await this.find('button', new RegExp(`^${name}, `))
      .first()
      .click();
  }

  async startTrial() {
    await this.tap('Start 14-day free trial');
    await expect(this.find('button', /^Today, .*High/)).toBeVisible();
  }

  async onboard(place = 'Lisbon') {
    await this.allowCalendar();
    await this.tap(/^Create “Weather”/);
    await this.search(place);
    await this.startTrial();
    await this.expectEvent(await this.dev('today'), 'title').toContain('°');
  }

  /** Onboards that many days ago, and opens the app again today. */
  async onboardDaysAgo(days: number, place = 'Lisbon') {
    await this.dev('setToday', day(-days));
    await this.onboard(place);
    await this.dev('setEntitlement', 'active');
    await this.passTo(TODAY);
    await this.expectEvent(day(1 - Math.min(days, 60)), 'title').toContain('°');
  }

  async passTo(date: string) {
    await this.dev('setToday', date);
    await this.expectEvent(date, 'title').toContain('°');
  }

  async menu(entry: string) {
    await this.tap('Menu');
    await this.tap(entry, 'menuitem');
  }

  async save() {
    await this.tap('Save');
    await expect(this.find('button', 'Menu')).toBeVisible();
  }

  async writeNote(date: string, note: string) {
    await this.row(date).click();
    await this.type('Note', note);
    await this.save();
  }

  /** Leaves the Day Sheet open, with the place picked. */
  async pickPlace(date: string, name: string) {
    await this.row(date).click();
    await this.tap('Search new…');
    await this.search(name);
  }

  /** Leaves the Day Sheet open, with the values typed. */
  async typeTemperatures(date: string, high: string, low: string) {
    await this.row(date).click();
    await this.tap('Custom', 'radio');
    await this.type(/^High/, high);
    await this.type(/^Low/, low);
  }
}
