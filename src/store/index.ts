export { createStores } from './create-stores';
export type * from '@/services/app-state';
