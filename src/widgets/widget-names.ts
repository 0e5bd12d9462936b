/** The Android provider's class and the iOS widget's kind. targets/widget repeats both names. */
export const WIDGET_NAME = 'TodayWidget';
export const SNAPSHOT_KEY = 'widgetSnapshot';
