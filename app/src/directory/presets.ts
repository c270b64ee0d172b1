import type { DirectorySettings } from '@intray/core/api/routes/directory';
import { directoryTexts } from './texts';

type Box = keyof typeof directoryTexts.en.boxes;

const LDAP: Box[] = [
  'url',
  'caCertificate',
  'bindDn',
  'bindPassword',
  'baseDn',
  'userAttribute',
  'emailAttribute',
  'groupAttribute',
];
const COMMON = {
  type: 'ldap',

  emailAttribute: 'mail',
  groupAttribute: 'memberOf',
};

export const PRESETS = {
  activeDirectory: { boxes: LDAP, values: { ...COMMON, userAttribute: 'sAMAccountName' } },
  openLdap: { boxes: LDAP, values: { ...COMMON, userAttribute: 'uid' } },
  openId: {
    boxes: ['url', 'clientId', 'clientSecret', 'scope', 'groupsClaim'],
    values: { type: 'oidc', scope: 'openid email profile offline_access', groupsClaim: 'groups' },
  },
} satisfies Record<string, { boxes: Box[]; values: object }>;

export type Preset = keyof typeof PRESETS;

export function presetOf(settings: DirectorySettings | null): Preset {
  if (settings?.type === 'oidc') return 'openId';
  return settings?.userAttribute === 'uid' ? 'openLdap' : 'activeDirectory';
}
