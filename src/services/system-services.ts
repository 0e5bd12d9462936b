import type { Units, WidgetSnapshot } from '@skykept/core';

export interface NetworkService {
  isOnline(): Promise<boolean>;
  /** Gives the function that stops listening. */
  onChange(listener: (online: boolean) => void): () => void;
}

export interface WidgetService {
  publish(snapshot: WidgetSnapshot): Promise<void>;
}

export interface SystemService {
  appVersion: string;
  regionUnits(): Units;
  /** Opens a mail with the version filled in, or the web form where mail cannot open. */
  contactSupport(): Promise<void>;
  openSystemSettings(): Promise<void>;
  openLink(url: string): Promise<void>;
}
