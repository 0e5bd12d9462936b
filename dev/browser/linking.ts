import { phone } from './calendar';
import { switches } from './switches';
import { prompt, returnToApp } from './system-prompts';

export const openedLinks: string[] = [];

/** Shows the address instead of leaving the preview for it. */
export async function openURL(url: string): Promise<true> {
  const isMail = url.startsWith('mailto:');
  if (isMail && !switches.get().hasMailApp) throw new Error(`Unable to open URL: ${url}`);
  openedLinks.push(url);
  const title = `A phone would now open its ${isMail ? 'mail app' : 'browser'}`;
  void prompt(title, decodeURIComponent(url), { 'Back to Skykept': null }).then(returnToApp);
  return true;
}

export async function openSettings(): Promise<void> {
  const choices = { None: 'blocked', 'Full Access': 'granted' } as const;
  void prompt('System settings', 'Calendar access for Skykept', choices)
    .then(phone.setPermission)
    .then(returnToApp);
}
