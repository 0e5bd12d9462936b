export function nativeError(code: string, message: string): Error {
  return Object.assign(new Error(message), { code });
}

/** What the JavaScript wrapper throws when Android's native code finds nothing. */
export function nullResultError(): Error {
  return new TypeError('Object.setPrototypeOf called on null or undefined');
}
