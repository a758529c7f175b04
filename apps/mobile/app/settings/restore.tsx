export { RestoreScreen as default } from '../../src/features/backup/restore-screen';
