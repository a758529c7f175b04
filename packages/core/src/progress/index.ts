export * from './hardest-cards';
export * from './period';
export * from './replace-data';
export * from './snapshot-pictures';
export * from './streak-calendar';
export * from './weekly-report';
