export * from './fold-text';
export * from './shuffle';
export * from './reviews';
