export { CardEditorScreen as default } from '../../../../src/features/decks/card-editor-screen';
