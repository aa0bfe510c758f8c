export { BackupRestoreOffer } from './BackupRestoreOffer';
