import { Platform } from 'react-native';

import type { CalendarPlatform } from '@/services/calendar/calendar-device';

export const calendarPlatform: CalendarPlatform = Platform.OS === 'android' ? 'android' : 'ios';
