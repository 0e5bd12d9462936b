import './stand-ins';

import { createLocalEntitlement } from '@dev/billing/local-entitlement';
import { PLACES } from '@test/support/backend';
import { createScene, day, gate } from '@test/support/phone-scene';
import { act, cleanupAsync, fireEvent, render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { BackHandler, Platform, RefreshControl } from 'react-native';

import { startApp } from '@/startup/start-app';

export { day, gate, PLACES };

/** Under jest, an animation ends after one frame. */
const TRANSITION_MS = 40;

const routes = getMockContext('src/app');

// With a cold cache, a file's first test waits for React Native to be compiled.
jest.setTimeout(180_000);

/** The real routes, screens, logbook and calendar adapter, on the simulator of the preset's platform. */
async function installApp() {
  const scene = await createScene();
  const receipts = new Map();
  const store = createLocalEntitlement({
    storage: {
      getItem: async (key) => receipts.get(key),
      setItem: async (key, value) => void receipts.set(key, value),
    },
    clock: { now: scene.now },
    openManage: async () => void phone.opened.push('subscription'),
  });
  const phone = await scene.newPhone({ profile: Platform.OS, services: { entitlement: store } });
  let inFlight = 0;
  const activity = () => phone.queries + phone.requests.length;
  phone.fetch = async (url, { signal, ...init }) => {
    inFlight += 1;
    try {
      const response = await globalThis.outsideSandbox.fetch(url, init);
      await response.clone().arrayBuffer();
      return response;
    } finally {
      inFlight -= 1;
    }
  };
  startApp.mockReset().mockImplementation(phone.launch);

  const backListeners = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_name, listener) => {
    backListeners.add(listener);
    return { remove: () => backListeners.delete(listener) };
  });

  const app = {
    ...scene,
    phone,
    store,
    start: startApp,

    /** Makes the change, and waits for all the work that it starts. */
    async after(change = () => undefined) {
      await act(async () => void (await change()));
      let before;
      do {
        before = activity();
        await act(async () => {
          await phone.logbook.idle();
          await new Promise((resolve) => setTimeout(resolve, TRANSITION_MS));
        });
      } while (inFlight > 0 || activity() !== before);
    },

    async open(link = '/') {
      await cleanupAsync();
      render(<ExpoRoot context={routes} location={link} />);
      await app.after();
    },

    async tap(name, role = 'button') {
      const control = await screen.findByRole(role, { name }, { timeout: 20_000 });
      fireEvent.press(control);
      await app.after();
    },

    type: (label, text) => fireEvent.changeText(screen.getByLabelText(label), text),

    row: (date) => screen.queryByTestId(`day-${date}`),

    async openDay(date) {
      fireEvent.press(app.row(date));
      await app.after();
    },

    async menu(entry) {
      await app.tap('Menu');
      await app.tap(entry, 'menuitem');
    },

    pullToRefresh: () =>
      app.after(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh?.()),

    /** Android's back button: the newest listener that takes it has the last word. */
    pressBack: () => app.after(() => [...backListeners].reverse().some((listener) => listener())),

    async search(name) {
      app.type('Town or city', name);
      await app.tap(new RegExp(`^${name}, `));
    },

    /** Sets the phone up in Lisbon without the screens, lets the days pass, and opens the app. */
    async openAfter(days, link) {
      await store.setState(days < 14 ? 'trial' : 'active');
      await phone.logbook.calendar.authorize();
      await phone.chooseCalendar(scene.logCalendar);
      await phone.logbook.settings.setDefaultLocation(PLACES.lisbon);
      await phone.settle();
      scene.passDays(days);
      await app.open(link);
    },

    /** The day's event, when it has exactly one. */
    event(date) {
      const events = scene.eventsFor(date);
      expect(events).toHaveLength(1);
      return events[0];
    },
  };
  return app;
}

/** A fresh install for each test of the file that imports it. */
export const app = {} as Awaited<ReturnType<typeof installApp>>;

beforeEach(async () => void Object.assign(app, await installApp()));

afterEach(async () => {
  await cleanupAsync();
  await app.close();
});
