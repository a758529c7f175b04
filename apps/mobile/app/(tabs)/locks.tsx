export { LocksScreen as default } from '../../src/features/locks/locks-screen';
