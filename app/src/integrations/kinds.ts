/** What each kind of integration asks for. */

import type { Integration, IntegrationKind } from '@intray/core/api/routes/integrations';
import Database from 'lucide-react-native/icons/database';
import FileCode from 'lucide-react-native/icons/file-code';
import FileText from 'lucide-react-native/icons/file-text';
import Globe from 'lucide-react-native/icons/globe';
import Mail from 'lucide-react-native/icons/mail';
import Puzzle from 'lucide-react-native/icons/puzzle';
import type { Glyph } from '../ui/icon';
import { integrationsTexts } from './texts';

export type Values = Integration['config'];
type Texts = typeof integrationsTexts.en;

export interface Setting {
  name: keyof Texts['settings'];
  /** Where it is called otherwise here. */
  label?: keyof Texts['settings'];
  options?: (keyof Texts['options'])[];
  isSecret?: boolean;
}

interface Kind {
  icon: Glyph;
  blank?: Values;
  settings?: (values: Values) => Setting[];
  /** For a kind that is an uploaded file. */
  isFile?: boolean;
}

const LOGIN: Setting[] = [{ name: 'user' }, { name: 'password', isSecret: true }];

const AUTH: Record<string, Setting[]> = {
  basic: LOGIN,
  bearer: [{ name: 'password', label: 'token', isSecret: true }],
  oauth2: [
    { name: 'tokenUrl' },
    { name: 'user', label: 'clientId' },
    { name: 'password', label: 'clientSecret', isSecret: true },
    { name: 'scope' },
  ],
};

export const KINDS: Record<IntegrationKind, Kind> = {
  smtp: {
    icon: Mail,
    blank: { port: 587, security: 'starttls' },
    settings: () => [
      { name: 'host' },
      { name: 'port' },
      { name: 'security', options: ['starttls', 'tls', 'none'] },
      ...LOGIN,
      { name: 'from' },
    ],
  },
  webService: {
    icon: Globe,
    blank: { auth: 'none' },
    settings: ({ auth = '' }) => [
      { name: 'url' },
      { name: 'auth', options: ['none', 'basic', 'bearer', 'oauth2'] },
      ...(AUTH[auth] ?? []),
      { name: 'signingSecret', isSecret: true },
    ],
  },
  database: {
    icon: Database,
    blank: { engine: 'postgresql', port: 5432, security: 'tls' },
    settings: () => [
      { name: 'engine', options: ['postgresql', 'mysql'] },
      { name: 'host' },
      { name: 'port' },
      { name: 'database' },
      ...LOGIN,
      { name: 'security', options: ['tls', 'none'] },
    ],
  },
  plugin: { icon: Puzzle, isFile: true },
  xsl: { icon: FileCode, isFile: true },
  wordTemplate: { icon: FileText, isFile: true },
};
