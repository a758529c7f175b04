export { StubsScreen as default } from '../src/features/wallet/stubs-screen';
