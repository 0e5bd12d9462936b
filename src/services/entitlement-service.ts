import type { Instant } from '@skykept/core';

export type PaidPlan = 'monthly' | 'yearly';
export type Plan = PaidPlan | 'trial';

export interface Entitlement {
  active: boolean;
  plan: Plan | 'none';
  expiresAt: Instant | null;
}

export interface Offer {
  /** Formatted by the store, in the buyer's currency. */
  prices: Record<PaidPlan, string>;
  trialDays: number;
  /** False once the trial has been started. */
  trialAvailable: boolean;
}

/** What a billing module exports as `entitlementService`. */
export interface EntitlementService {
  /** Answers without a network, from what the store last said. */
  getEntitlement(): Promise<Entitlement>;
  getOffer(): Promise<Offer>;
  /** A cancelled purchase gives the unchanged entitlement; a refused one rejects with a sentence. */
  purchase(plan: Plan): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  openManage(): Promise<void>;
}
