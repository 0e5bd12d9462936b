import { latest } from '../dates/instants';
import type { Settings } from '../model/settings';
import { compareUpdates } from './order';

export type SettingName = Exclude<keyof Settings, 'updatedAt'>;

/** Each setting changed on this phone and not yet sent, with the value that it replaced. */
export type ReplacedSettings = Partial<Pick<Settings, SettingName>>;

/** This phone's changes go on top of the server's, unless it changed the same setting later. */
export function mergeSettings(
  mine: Settings,
  theirs: Settings,
  replaced: ReplacedSettings,
): Settings {
  const mineIsLater = compareUpdates(mine, theirs) > 0;
  const kept = (Object.keys(replaced) as SettingName[])
    .filter((name) => mineIsLater || theirs[name] === replaced[name])
    .map((name) => [name, mine[name]]);
  if (kept.length === 0) return theirs;
  return {
    ...theirs,
    ...Object.fromEntries(kept),
    updatedAt: latest(mine.updatedAt, theirs.updatedAt),
  };
}
