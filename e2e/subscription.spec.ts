import { expect, test } from './support/fixtures';
import { TODAY } from './support/phone';

test('Restore says when there is nothing, and unlocks the log when there is', async ({ phone }) => {
  await phone.allowCalendar();
  await phone.tap('Home', 'radio');
  await phone.search('Lisbon');
  await phone.tap('Restore purchases');
  await expect(phone.text('No active subscription was found')).toBeVisible();

  await phone.dev('setEntitlement', 'restorable');
  await phone.tap('Restore purchases');
  await expect(phone.find('button', /^Today, /)).toBeVisible();
  await phone.expectEvent(TODAY, 'title').toContain('°');
});

test('a cancelled or refused purchase leaves the trial as it was', async ({ phone }) => {
  await phone.onboard();
  await phone.menu('Settings');
  await phone.tap('See plans');
  for (const outcome of ['cancelled', 'refused']) {
    await phone.dev('setNextPurchase', outcome);
    await phone.tap('Subscribe yearly');
  }
  await expect(phone.text('The store declined the purchase.')).toBeVisible();

  await phone.tap('Close');
  await expect(phone.text('Free trial, until 28 April 2027')).toBeVisible();
});

test('Support and Manage Subscription open without a subscription', async ({ phone }) => {
  await phone.onboard();
  await phone.dev('setEntitlement', 'lapsed');
  await phone.menu('Support');
  await phone.answerSystem('Back to Skykept');

  await phone.dev('setMailApp', false);
  await phone.menu('Settings');
  await phone.tap(/^Support/);
  await phone.answerSystem('Back to Skykept');
  await phone.tap(/^Manage Subscription/);
  await phone.answerSystem('Back to Skykept');

  expect(await phone.dev('openedLinks')).toEqual([
    expect.stringMatching(/^mailto:.*\d+\.\d+\.\d+/),
    expect.stringMatching(/^https:.*\d+\.\d+\.\d+/),
    expect.stringContaining('/subscriptions'),
  ]);
});
