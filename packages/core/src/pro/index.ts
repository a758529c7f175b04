export * from './free-plan';
