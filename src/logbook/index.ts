export type * from './logbook';
export type {
  CalendarAccess,
  CalendarInfo,
  CalendarRef,
} from '@/services/calendar/calendar-service';
export type { Entitlement, Offer, PaidPlan, Plan } from '@/services/entitlement-service';
export type { LinkCode } from '@/services/backend/backend-service';
