export * from './fold-text';
export * from './shuffle';
