/** Fetched only where something is encrypted. */
export { exportOnDevice } from './export';
export { openKeyring } from './keyring';
export { cipherOf as deviceCipher } from '@intray/device/age';
