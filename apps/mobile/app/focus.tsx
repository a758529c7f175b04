import { createLazyScreen } from '../src/shell/create-lazy-screen';

export default createLazyScreen('FocusScreen');
