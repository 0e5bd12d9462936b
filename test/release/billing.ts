// Takes a store's place in the release check, which bundles the app and never runs it.
export const entitlementService = {};
