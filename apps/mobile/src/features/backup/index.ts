export { BackupRestoreOffer } from './BackupRestoreOffer';
export { BackupTasks } from './BackupTasks';
export { DataScreen } from './DataScreen';
export { DeleteDataScreen } from './DeleteDataScreen';
export { RestoreScreen } from './RestoreScreen';
export { finishPendingWipe, WipeError } from './wipe';
export { WipeScreen } from './WipeScreen';
