export * from './edit-day';
export * from './fetched-weather';
