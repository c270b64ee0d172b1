import { mapPages } from '@intray/core/designing/tree';
import { isOnOfficePage, positionOfPage } from '@intray/core/forms/fields';
import type { Page } from '@intray/core/forms/schema';
import File from 'lucide-react-native/icons/file';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConditionEditor } from '../../conditions/condition-editor';
import { DeleteButton } from '../../drafting/delete-button';
import { useDefinition, useEditor } from '../../drafting/editor-context';
import { MoveButtons, PanelHeading } from '../../drafting/panel-heading';
import { TextFields } from '../../drafting/text-fields';
import { Divider } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useCommands } from '../commands';

export function PageProperties({ page }: { page: Page }): ReactNode {
  const { t } = useTranslation('designer');
  const editor = useEditor();
  const commands = useCommands();
  const definition = useDefinition();
  const { pages } = definition;
  const index = pages.indexOf(page);

  function set(change: Partial<Page>): void {
    const changed = mapPages(definition, (one) => (one === page ? { ...page, ...change } : one));
    editor.change({ definition: changed }, { topic: Object.keys(change).join() });
  }

  if (isOnOfficePage({ page })) {
    return (
      <>
        <PanelHeading title={t('officeFields')} icon={Lock} />
        <Text>{t('officeFieldsHint')}</Text>
      </>
    );
  }
  return (
    <>
      <PanelHeading title={t('pageNumber', { number: index + 1 })} icon={File}>
        <MoveButtons
          canMove={(step) => index + step in pages}
          onMove={(step) => commands.movePage(page, step)}
        />
        {pages.length > 1 && (
          <DeleteButton
            label={t('deletePage')}
            fields={page.fields}
            onDelete={() => commands.removePage(page)}
          />
        )}
      </PanelHeading>
      <TextFields
        label={t('heading')}
        text={page.label}
        autoFocus={!page.label && page.fields.length === 0}
        onChange={(label) => set({ label })}
      />
      <Divider />
      <ConditionEditor
        title={t('showPageWhen')}
        condition={page.visibleIf}
        definition={definition}
        before={positionOfPage(definition, page)}
        onChange={(visibleIf) => set({ visibleIf })}
      />
    </>
  );
}
