export * from './card-problems';
