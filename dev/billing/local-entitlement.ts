import { DAY_MS, Failure, toInstant } from '@skykept/core';

import type { Clock } from '@/services/clock';
import type { Entitlement, EntitlementService, Plan } from '@/services/entitlement-service';

/** `restorable`: the store knows of a subscription that this phone has yet to restore. */
export type EntitlementState = 'none' | 'trial' | 'active' | 'lapsed' | 'restorable';

export type PurchaseOutcome = 'succeeds' | 'cancelled' | 'refused';

export interface LocalEntitlement extends EntitlementService {
  getState(): Promise<EntitlementState>;
  setState(state: EntitlementState): Promise<void>;
  nextPurchase(): PurchaseOutcome;
  /** Holds for one purchase. */
  setNextPurchase(outcome: PurchaseOutcome): void;
  subscribe(listener: () => void): () => void;
}

export interface LocalEntitlementOptions {
  storage: {
    getItem(key: string): Promise<string | null>;
    setItem(key: string, value: string): Promise<void>;
  };
  clock: Clock;
  openManage(): Promise<void>;
}

interface Receipt extends Omit<Entitlement, 'active'> {
  trialUsed: boolean;
  restorable?: boolean;
}

const KEY = 'skykept.dev.entitlement';
const PLAN_DAYS = { trial: 14, monthly: 30, yearly: 365 };
const PRICES = { monthly: '$1.99', yearly: '$14.99' };
const NO_RECEIPT: Receipt = { plan: 'none', expiresAt: null, trialUsed: false };

/** A store that charges nothing. */
export function createLocalEntitlement(options: LocalEntitlementOptions): LocalEntitlement {
  const { storage, clock, openManage } = options;
  const listeners = new Set<() => void>();
  let nextPurchase: PurchaseOutcome = 'succeeds';

  const tell = (): void => listeners.forEach((listener) => listener());
  const inDays = (days: number): string => toInstant(clock.now() + days * DAY_MS);
  const receiptFor = (plan: Plan): Receipt => ({
    plan,
    expiresAt: inDays(PLAN_DAYS[plan]),
    trialUsed: true,
  });

  async function read(): Promise<Receipt> {
    const stored = await storage.getItem(KEY);
    return stored ? JSON.parse(stored) : NO_RECEIPT;
  }

  async function write(receipt: Receipt): Promise<void> {
    await storage.setItem(KEY, JSON.stringify(receipt));
    tell();
  }

  async function getEntitlement(): Promise<Entitlement> {
    const { plan, expiresAt } = await read();
    return { plan, expiresAt, active: expiresAt !== null && clock.now() < Date.parse(expiresAt) };
  }

  function setNextPurchase(outcome: PurchaseOutcome): void {
    nextPurchase = outcome;
    tell();
  }

  return {
    getEntitlement,
    getOffer: async () => ({
      prices: PRICES,
      trialDays: PLAN_DAYS.trial,
      trialAvailable: !(await read()).trialUsed,
    }),
    purchase: async (plan) => {
      const outcome = nextPurchase;
      setNextPurchase('succeeds');
      if (outcome === 'cancelled') return getEntitlement();
      if (outcome === 'refused') throw new Failure('refused', 'The store declined the purchase.');
      if (plan === 'trial' && (await read()).trialUsed) {
        throw new Failure('refused', 'The free trial has already been used.');
      }
      await write(receiptFor(plan));
      return getEntitlement();
    },
    restore: async () => {
      if ((await read()).restorable) await write(receiptFor('yearly'));
      return getEntitlement();
    },
    openManage,

    getState: async () => {
      const { active, plan } = await getEntitlement();
      if (plan === 'none') return (await read()).restorable ? 'restorable' : 'none';
      if (!active) return 'lapsed';
      return plan === 'trial' ? 'trial' : 'active';
    },
    setState: (state) => {
      const receipts: Record<EntitlementState, Receipt> = {
        none: NO_RECEIPT,
        trial: receiptFor('trial'),
        active: receiptFor('yearly'),
        lapsed: { ...receiptFor('trial'), expiresAt: inDays(-1) },
        restorable: { ...NO_RECEIPT, trialUsed: true, restorable: true },
      };
      return write(receipts[state]);
    },
    nextPurchase: () => nextPurchase,
    setNextPurchase,
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
