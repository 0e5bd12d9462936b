import { count } from './counts';

export const devices = {
  title: 'Devices',
  linked: (devices: number): string =>
    devices > 1
      ? `Linked with ${count(devices - 1, 'other device')}.`
      : 'Only this device uses your log.',
  lastSynced: (when: string | null): string => (when ? `Last synced ${when}` : 'Not synced yet'),
  waiting: (changes: number): string =>
    changes === 0 ? 'nothing waiting' : `${count(changes, 'change')} waiting`,
  refused: (changes: number): string =>
    `${count(changes, 'change')} could not be synced, and will stay on this device.`,
  syncNow: 'Sync now',
  showCode: 'Show a link code',
  codeTitle: 'Link a device',
  codeDetail: 'On your other device, open Settings, choose “Enter a link code” and type this:',
  codeExpiry: (time: string): string =>
    `It works once, until ${time}. Whoever enters it can read and change your log.`,
  newCode: 'New code',
  enterCode: 'Enter a link code',
  enterDetail:
    'On your other device, open Settings and choose “Show a link code”. This device takes its settings, and the days of both are merged.',
  codeLabel: 'Link code',
  codeMissing: 'Type the code that your other device shows.',
  link: 'Link devices',
  linkDone: 'Devices linked',
  unlink: 'Stop syncing with the others',
  unlinkTitle: 'Stop syncing?',
  unlinkDetail: 'Every device keeps the days it has. Later changes are no longer shared.',
  unlinkConfirm: 'Stop syncing',
  lostTitle: 'This device is no longer linked',
  lostDetail: 'Your days are safe. To share them again, link your devices in Settings.',
  lostDismiss: 'Got it',
};
