export { DayScreen as default } from '@/screens/day-sheet/day-screen';
