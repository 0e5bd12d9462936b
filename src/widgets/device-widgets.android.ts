import type { WidgetSnapshot } from '@skykept/core';
import { requestWidgetUpdate } from 'react-native-android-widget';

import { renderStoredWidget, storeSnapshot } from './android/stored-widget';
import { WIDGET_NAME } from './widget-names';

export const deviceWidgets = {
  async publish(snapshot: WidgetSnapshot): Promise<void> {
    await storeSnapshot(snapshot);
    await requestWidgetUpdate({ widgetName: WIDGET_NAME, renderWidget: renderStoredWidget });
  },
};
