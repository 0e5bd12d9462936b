import { registerWidgetTaskHandler } from 'react-native-android-widget';

import { renderStoredWidget } from './android/stored-widget';

/** Android runs this task without the app: when a widget is added or resized, and every half hour. */
export function registerWidgets(): void {
  registerWidgetTaskHandler(async ({ renderWidget }) => renderWidget(await renderStoredWidget()));
}
