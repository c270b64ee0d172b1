import type { InboxColumn } from '@intray/core/api/routes/inboxes';
import { chooseLanguage } from '@intray/core/languages/choose-language';
import { isWritten } from '@intray/core/languages/text';
import { useTranslation } from 'react-i18next';

export function useColumnLabel(): (column: Pick<InboxColumn, 'key' | 'label'>) => string {
  const { language } = useTranslation().i18n;
  return ({ key, label }) => {
    const written = Object.keys(label).filter((tag) => isWritten(label, tag));
    return label[chooseLanguage(written, [language, ...written]) ?? ''] ?? key;
  };
}
