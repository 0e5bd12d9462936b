import { historyOf } from './history';
import { play } from './play';

const QUICK_SHARE = Array.from({ length: 40 }, (_, run) => run);

test.each(QUICK_SHARE)('history %i of seed 1 breaks no promise', async (run) => {
  expect(await play(historyOf(1, run))).toBeNull();
});

describe('the simulation notices', () => {
  const history = {
    profiles: ['ios'],
    sharedCalendar: true,
    eventRule: false,
    steps: [{ user: { kind: 'note', phone: 0, pick: 0, how: 'append' } }],
  };
  const setInDatabase = (path, value) => (stage) =>
    stage.phones[0].sqlite.prepare('UPDATE days SET body = json_set(body, ?, ?)').run(path, value);
  const ourEvent = ({ world }) => world.events().find(({ notes }) => notes.includes('[wx:'));

  test.each([
    ['lost its note', setInDatabase('$.userNote', '')],
    ['weather under Oslo', setInDatabase('$.placeName', 'Oslo')],
    ['has 2 events', (stage) => stage.world.copyEvent(ourEvent(stage).key)],
    [
      'without our marker was changed',
      ({ world }) => world.editEvent(world.events('work')[0].key, { title: 'x' }),
    ],
  ])('"%s"', async (complaint, tamper) => {
    expect(await play(history, tamper)).toContain(complaint);
  });
});
