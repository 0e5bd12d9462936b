import { Failure } from '@skykept/core';
import { screen } from '@testing-library/react-native';

import { app, day } from './support/app';

describe('the widget’s link, on a cold start', () => {
  test('opens today over the list, once today is fetched', async () => {
    await app.openAfter(1, '/day/today');
    expect(screen.getByText('Thursday 11 March 2027')).toBeOnTheScreen();
    expect(screen.getByTestId('event-card')).toHaveTextContent(app.event(day(1)).title, {
      exact: false,
    });

    await app.tap('Close');
    expect(app.row(day(1))).toBeOnTheScreen();
  });

  test('leads to onboarding when that is not done', async () => {
    await app.open('/day/today');
    expect(screen.getByRole('button', { name: 'Allow calendar access' })).toBeOnTheScreen();
  });

  test('adds nothing after the trial, until a plan is bought', async () => {
    await app.openAfter(0);
    app.passDays(15);
    await app.open('/day/today');
    await app.tap('Add today');
    expect(app.phone.dates()).toEqual([day(0)]);

    await app.tap('Subscribe yearly');
    expect(screen.getByTestId('event-card')).toHaveTextContent(app.event(day(15)).title, {
      exact: false,
    });
  });
});

test.each(['/day/2027-02-30', '/day/soon', '/nowhere'])(
  '%s says that it leads nowhere',
  async (link) => {
    await app.openAfter(0, link);
    await app.tap('Show my days');
    expect(app.row(day(0))).toBeOnTheScreen();
  },
);

test('a day to come cannot be added', async () => {
  await app.openAfter(0, `/day/${day(1)}`);
  expect(screen.getByText('Still to come')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Add/ })).toBeNull();
});

test('a database that will not open is explained, and can be tried again', async () => {
  app.start.mockRejectedValueOnce(new Failure('storage', 'There is no space left.'));
  await app.openAfter(0);
  expect(screen.getByText('There is no space left.')).toBeOnTheScreen();

  await app.tap('Try again');
  expect(app.row(day(0))).toBeOnTheScreen();
});
