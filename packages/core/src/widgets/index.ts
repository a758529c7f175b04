export * from './apply-widget-answer';
export * from './build-widget-snapshot';
export * from './choose-widget-deck';
export * from './deal-hourly-cards';
export * from './inbox';
export * from './timeline';
export * from './widget-snapshot';
