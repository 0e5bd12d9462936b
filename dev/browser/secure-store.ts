import { switches } from './switches';

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 0;

export async function getItemAsync(key: string): Promise<string | null> {
  return switches.get().keychain[key] ?? null;
}

export async function setItemAsync(key: string, value: string): Promise<void> {
  switches.update({ keychain: { ...switches.get().keychain, [key]: value } });
}
