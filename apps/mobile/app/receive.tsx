export { ReceiveScreen as default } from '../src/features/share/receive-screen';
