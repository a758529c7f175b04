export * from './browse';
export * from './card-problems';
export * from './deck-title';
export * from './edit-decks';
export * from './exam';
export * from './room';
