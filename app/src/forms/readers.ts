import { useTranslation } from 'react-i18next';
import { namesAmong } from '../people/queries';
import { useRead } from '../server/routes';

/** Says who will be able to read what arrives in an inbox. */
export function useReaders(): (inboxId: string) => string | undefined {
  const { t } = useTranslation('forms');
  const choices = useRead('GET /design-choices').data;
  return (inboxId) => {
    const inbox = choices?.inboxes.find(({ id }) => id === inboxId);
    if (!choices || !inbox) return undefined;
    const groups = namesAmong(choices.groups, inbox.groupIds);
    return t('settings.readers', {
      inbox: inbox.name,
      groups,
      context: groups ? undefined : 'none',
    });
  };
}
