export { redirectSystemPath } from '../src/features/share/native-intent';
