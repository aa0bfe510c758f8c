export { AppLock } from './AppLock';
export { AppLockScreen } from './AppLockScreen';
