export { LockScreen as default } from '../../src/features/locks/editor/lock-screen';
