export { LinkScreen as default } from '../src/features/share/link-screen';
