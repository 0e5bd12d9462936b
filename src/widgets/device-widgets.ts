import type { WidgetSnapshot } from '@skykept/core';

/** A browser has no widgets. Phones get the `.ios` or `.android` twin of this file. */
export const deviceWidgets = {
  async publish(_snapshot: WidgetSnapshot): Promise<void> {},
};
