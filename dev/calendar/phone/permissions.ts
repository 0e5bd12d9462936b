import { nativeError } from '../module/native-error';
import type { Permission, PhoneData } from '../world-data';

export type DialogAnswer = 'allow' | 'deny' | 'writeOnly';

export interface PermissionResponse {
  status: 'granted' | 'denied' | 'undetermined';
  granted: boolean;
  canAskAgain: boolean;
  expires: 'never';
}

export interface PermissionControls {
  permission(): Permission;
  /** As if changed in the system's Settings. */
  setPermission(permission: Permission): void;
  /** How the user answers the system's dialog from now on. At first, `allow`. */
  answerDialog(answer: DialogAnswer | (() => Promise<DialogAnswer>)): void;
  dialogsShown(): number;
}

export interface Permissions {
  controls: PermissionControls;
  read(writeOnly?: boolean): PermissionResponse;
  request(writeOnly?: boolean): Promise<PermissionResponse>;
  isWriteOnly(): boolean;
  /** Throws as the platform does, unless access is full. */
  demand(need: 'read' | 'write'): void;
}

export function createPermissions(phone: PhoneData, changed: () => void): Permissions {
  const ios = phone.profile === 'ios';
  let answer: Parameters<PermissionControls['answerDialog']>[0] = 'allow';
  let dialogs = 0;

  const isWriteOnly = (): boolean => phone.permission === 'writeOnly';
  const setPermission = (permission: Permission): void => {
    phone.permission = permission === 'writeOnly' && !ios ? 'denied' : permission;
    changed();
  };
  const respond = (permission: Permission): PermissionResponse => {
    const status =
      permission === 'granted' || permission === 'undetermined' ? permission : 'denied';
    const canAskAgain = ios ? status !== 'denied' : permission !== 'blocked';
    return { status, granted: status === 'granted', canAskAgain, expires: 'never' };
  };
  const read = (writeOnly = false): PermissionResponse =>
    respond(writeOnly && isWriteOnly() ? 'granted' : phone.permission);

  function afterRefusal(choice: DialogAnswer): Permission {
    if (ios) return choice === 'writeOnly' || isWriteOnly() ? 'writeOnly' : 'denied';
    return phone.permission === 'denied' ? 'blocked' : 'denied';
  }

  return {
    controls: {
      permission: () => phone.permission,
      setPermission,
      answerDialog: (next) => {
        answer = next;
      },
      dialogsShown: () => dialogs,
    },
    read,
    request: async (writeOnly) => {
      const before = phone.permission;
      const showsDialog = before === 'undetermined' || before === (ios ? 'writeOnly' : 'denied');
      if (!showsDialog) return read(writeOnly);
      dialogs += 1;
      const choice = typeof answer === 'string' ? answer : await answer();
      const allowed = ios && writeOnly ? 'writeOnly' : 'granted';
      setPermission(choice === 'allow' ? allowed : afterRefusal(choice));
      // Just after a grant, iOS still reports the status from before it.
      return ios && phone.permission === 'granted' ? respond(before) : read(writeOnly);
    },
    isWriteOnly,
    demand: (need) => {
      if (phone.permission === 'granted') return;
      const androidCode = need === 'read' ? 'ERR_PERMISSION' : 'ERR_CALENDAR_PERMISSION';
      throw nativeError(ios ? 'ERR_MISSION_PERMISSIONS' : androidCode, 'Missing permission');
    },
  };
}
