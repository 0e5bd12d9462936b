jest.mock('@test/support/backend', () => globalThis.outsideSandbox.loadBackend());

jest.mock('@/startup/start-app', () => ({ startApp: jest.fn() }));

// Nothing is laid out under jest. FlashList's own jestSetup names an export that it no longer has.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height: number) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(770),
    measureFirstChildLayout: box(770),
    measureItemLayout: box(77),
  };
});

// The router's stack reads InteractionManager, whose deprecation notice is nothing we can act on.
const { warn } = console;
console.warn = (...args) => String(args[0]).startsWith('InteractionManager') || warn(...args);
