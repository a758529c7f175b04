export { FocusScreen as default } from '../src/features/focus/focus-screen';
