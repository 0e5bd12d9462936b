import { ExtensionStorage } from '@bacons/apple-targets';
import type { WidgetSnapshot } from '@skykept/core';
import { applicationId } from 'expo-application';

import { todayLink } from './today-link';
import { SNAPSHOT_KEY, WIDGET_NAME } from './widget-names';

/** Hands the snapshot to targets/widget through the App Group that the two share. */
export const deviceWidgets = {
  async publish({ entries }: WidgetSnapshot): Promise<void> {
    const appGroup = new ExtensionStorage(`group.${applicationId}`);
    appGroup.set(SNAPSHOT_KEY, JSON.stringify({ entries, link: todayLink() }));
    ExtensionStorage.reloadWidget(WIDGET_NAME);
  },
};
