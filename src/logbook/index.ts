export type * from './logbook';
export type { CalendarInfo, CalendarRef } from '@/services/calendar/calendar-service';
export type { Entitlement, PaidPlan, Plan } from '@/services/entitlement-service';
