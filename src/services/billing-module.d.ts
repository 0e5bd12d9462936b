/** The bundler resolves this name to the module that the build settings choose. */
declare module '@skykept/billing' {
  export const entitlementService: import('./entitlement-service').EntitlementService;
}
