export const DECK_FILE_EXTENSION = 'earnstile';
export const DECK_FILE_FORMAT = 1;
export const DECK_ENTRY = 'earnstile-deck.json';

export const pictureEntry = (name: string): string => `pictures/${name}`;
