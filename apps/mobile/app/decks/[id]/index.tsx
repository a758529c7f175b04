export { DeckScreen as default } from '../../../src/features/decks/deck-screen';
