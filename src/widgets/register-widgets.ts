/** Only Android draws its widget in JavaScript; see the `.android` twin of this file. */
export function registerWidgets(): void {}
