import { cipherOf } from '@intray/device/age';
import { browserIdentity } from '@intray/device/browser-identity';

export const cipher = browserIdentity('form page').then(cipherOf);
