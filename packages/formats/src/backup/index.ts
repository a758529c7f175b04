export { readBackup, type Backup, type BackupRefusal } from './read-backup';
export { writeBackup } from './write-backup';
