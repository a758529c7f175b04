export * from './calendar';
export * from './day-totals';
export * from './settle';
