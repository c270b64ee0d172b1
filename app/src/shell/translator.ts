/** Each feature keeps its own texts. The German ones are typed by the English, and model-translated. */
import {
  interfaceLanguageFor,
  interfaceLanguages,
} from '@intray/core/languages/interface-languages';
import { createInstance, type i18n } from 'i18next';
import { analysisTexts } from '../analysis/texts';
import { auditTexts } from '../audit/texts';
import { caseworkTexts } from '../casework/texts';
import { conditionTexts } from '../conditions/texts';
import { designerTexts } from '../designer/texts';
import { directoryTexts } from '../directory/texts';
import { draftingTexts } from '../drafting/texts';
import { encryptionTexts } from '../encryption/texts';
import { exportingTexts } from '../exporting/texts';
import { fillingTexts } from '../filling/texts';
import { formTexts } from '../forms/texts';
import { inboxTexts } from '../inboxes/texts';
import { integrationsTexts } from '../integrations/texts';
import { languageTexts } from '../languages/texts';
import { peopleTexts } from '../people/texts';
import type { Services } from '../platform/services';
import { privacyTexts } from '../privacy/texts';
import { publishingTexts } from '../publishing/texts';
import { serverTexts } from '../server/texts';
import { settingsTexts } from '../settings/texts';
import { signInTexts } from '../sign-in/texts';
import { submissionTexts } from '../submissions/texts';
import { translatingTexts } from '../translating/texts';
import { uiTexts } from '../ui/texts';
import { workflowTexts } from '../workflow/texts';
import { shellTexts } from './texts';

export const texts = {
  ui: uiTexts,
  shell: shellTexts,
  server: serverTexts,
  signIn: signInTexts,
  languages: languageTexts,
  forms: formTexts,
  designer: designerTexts,
  conditions: conditionTexts,
  publishing: publishingTexts,
  drafting: draftingTexts,
  inboxes: inboxTexts,
  submissions: submissionTexts,
  casework: caseworkTexts,
  privacy: privacyTexts,
  people: peopleTexts,
  audit: auditTexts,
  translating: translatingTexts,
  workflow: workflowTexts,
  integrations: integrationsTexts,
  analysis: analysisTexts,
  exporting: exportingTexts,
  filling: fillingTexts,
  directory: directoryTexts,
  encryption: encryptionTexts,
  settings: settingsTexts,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'ui';
    resources: { [Feature in keyof typeof texts]: (typeof texts)[Feature]['en'] };
  }
}

export function createTranslator(services: Services): i18n {
  const translator = createInstance();
  translator.on('languageChanged', (language) => services.declareLanguage?.(language));
  void translator.init({
    lng: interfaceLanguageFor(services.languages),
    fallbackLng: 'en',
    defaultNS: 'ui',
    resources: {},
    // React escapes what it draws.
    interpolation: { escapeValue: false },
  });
  for (const [feature, own] of Object.entries(texts)) {
    for (const language of interfaceLanguages)
      translator.addResourceBundle(language, feature, own[language]);
  }
  return translator;
}
