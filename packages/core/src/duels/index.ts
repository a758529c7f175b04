export * from './create-duel';
export * from './duel-score';
export * from './duel-time';
export * from './play-duel';
