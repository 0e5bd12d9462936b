import type { IsoDate } from '@skykept/core';

import type { CalendarPlatform } from '@/services/calendar/calendar-device';
import { localDate } from '@/services/clock';

import { entitlementService } from '../billing';
import type { EntitlementState, PurchaseOutcome } from '../billing/local-entitlement';
import type { CalendarWorld, Permission, SimulatedPhone } from '../calendar';
import { phone, world } from './calendar';
import { deviceClock, setToday } from './clock';
import { openedLinks } from './linking';
import { replaceAllState } from './saved-state';
import { switches } from './switches';
import type { BackendState, Switches } from './switches';
import { returnToApp } from './system-prompts';

/** What the dev panel can do. Browser tests reach it as `window.skykeptDev`. */
export interface DevControls {
  world: CalendarWorld;
  phone: SimulatedPhone;
  /** Brings the app to the foreground, so that it notices changes made to the world. */
  returnToApp(): void;
  setPermission(permission: Permission): void;
  setEntitlement(state: EntitlementState): Promise<void>;
  setNextPurchase(outcome: PurchaseOutcome): void;
  setOnline(online: boolean): void;
  setBackend(state: BackendState): void;
  setMailApp(installed: boolean): void;
  today(): IsoDate;
  /** Null returns to the real date. */
  setToday(date: IsoDate | null): void;
  /** The addresses that the app has opened since the page loaded. */
  openedLinks(): string[];
  /** Reloads the page, as do the two below. */
  setProfile(profile: CalendarPlatform): void;
  /** Empties the app, and keeps the calendar and the subscription. */
  reinstall(): void;
  eraseEverything(): void;
}

declare global {
  interface Window {
    skykeptDev: DevControls;
  }
}

function restartWith(change: Partial<Switches>): void {
  switches.update(change);
  window.location.assign('/');
}

export const controls: DevControls = {
  world,
  phone,
  returnToApp,
  setPermission: (permission) => {
    phone.setPermission(permission);
    returnToApp();
  },
  setEntitlement: (state) => entitlementService.setState(state).then(returnToApp),
  setNextPurchase: entitlementService.setNextPurchase,
  setOnline: (online) => switches.update({ online }),
  setBackend: (backend) => switches.update({ backend }),
  setMailApp: (hasMailApp) => switches.update({ hasMailApp }),
  today: () => localDate(deviceClock),
  setToday: (date) => {
    setToday(date);
    returnToApp();
  },
  openedLinks: () => [...openedLinks],
  setProfile: (profile) => restartWith({ profile }),
  reinstall: () => {
    phone.setPermission('undetermined');
    restartWith({ uninstalled: true, keychain: {} });
  },
  eraseEverything: () => {
    // Added last, so that it runs after the stand-ins have saved themselves.
    window.addEventListener('pagehide', () => replaceAllState('switches', { uninstalled: true }));
    restartWith({});
  },
};
