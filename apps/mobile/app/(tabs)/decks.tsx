export { DecksScreen as default } from '../../src/features/decks/decks-screen';
