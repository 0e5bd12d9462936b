// The bundler writes these values in. A release build stops when one is missing, so the
// fallbacks serve development alone.
export const backendUrl = process.env.EXPO_PUBLIC_BACKEND_URL?.trim() || 'http://127.0.0.1:3000';
export const supportEmail =
  process.env.EXPO_PUBLIC_SUPPORT_EMAIL?.trim() || 'support@skykept.example';
export const supportUrl =
  process.env.EXPO_PUBLIC_SUPPORT_URL?.trim() || 'https://skykept.example/support';
