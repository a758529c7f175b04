export type * from './app-state';
export * from './hooks';
export * from './store';
