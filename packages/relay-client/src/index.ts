export * from './client';
export * from './replies';
export * from './requests';
