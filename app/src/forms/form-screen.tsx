import type { Form } from '@intray/core/api/routes/forms';
import type { Subject } from '@intray/core/publishing/problems';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Designer } from '../designer/designer';
import { DraftActions, DraftBadges } from '../drafting/draft-actions';
import { EditorProvider, useEditor, useEditorState } from '../drafting/editor-context';
import { SaveTrouble } from '../drafting/save-trouble';
import { PublishButton } from '../publishing/publish-button';
import { Loaded } from '../server/loaded';
import type { FormsRoutes } from '../shell/routes';
import { Screen } from '../shell/screen';
import { useUrlMirror } from '../shell/url-state';
import { useSession } from '../sign-in/session';
import { TranslationsTab } from '../translating/translations-tab';
import { Bar } from '../ui/header';
import { Pane } from '../ui/layout';
import { Tabs } from '../ui/tabs';
import { useTheme } from '../ui/theme';
import { WorkflowTab } from '../workflow/workflow-tab';
import { ChooseFormButton } from './embed-panel';
import { useForm } from './queries';
import { SettingsTab } from './settings-tab';
import { ShareTab } from './share-tab';
import { VersionsTab } from './versions-tab';

const TABS = {
  design: Designer,
  translations: TranslationsTab,
  workflow: WorkflowTab,
  versions: VersionsTab,
  share: ShareTab,
  settings: SettingsTab,
};
const tabNames = Object.keys(TABS) as (keyof typeof TABS)[];

type Props = NativeStackScreenProps<FormsRoutes, 'Form'>;

/** Where a selection fills the screen, Back returns from it. */
function SelectionInUrl(): ReactNode {
  const { isSplit } = useTheme();
  const editor = useEditor();
  const selected = useEditorState(
    ({ selection }) => selection && `${selection.at}.${selection.key}`,
  );
  function visit(part: string | undefined): void {
    const [at, ...key] = part?.split('.') ?? [];
    editor.select(at ? { at: at as Subject['at'], key: key.join('.') } : undefined);
  }
  useUrlMirror('part', selected, visit, (from) => !isSplit && !from);
  return null;
}

function OpenForm({ route, navigation }: Props): ReactNode {
  const { t } = useTranslation('forms');
  const { isCompact, isSplit } = useTheme();
  const name = useEditorState((state) => state.draft.name);
  const tab = tabNames.find((one) => one === route.params.tab) ?? 'design';
  const { frame } = useSession().state();
  const Content = TABS[tab];
  const showTab = (chosen: string): void => navigation.setParams({ tab: chosen });
  const actions = (
    <>
      <DraftActions />
      <ChooseFormButton />
      <PublishButton onShowTab={showTab} />
    </>
  );

  return (
    <Screen
      title={name}
      isSmall={isCompact}
      onBack={isCompact || frame ? () => navigation.popTo('Forms') : undefined}
      badges={<DraftBadges />}
      actions={isSplit && actions}
    >
      <Tabs
        tabs={tabNames.map((value) => ({ value, label: t(`tabs.${value}`) }))}
        value={tab}
        onChange={showTab}
      />
      <SaveTrouble />
      <SelectionInUrl />
      <Pane>
        <Content />
      </Pane>
      {!isSplit && (
        <Bar isAtBottom wrap={Boolean(frame)}>
          {actions}
        </Bar>
      )}
    </Screen>
  );
}

export function FormScreen(props: Props): ReactNode {
  const { t } = useTranslation('shell');
  return (
    <Loaded<Form>
      query={useForm(props.route.params.formId)}
      frame={(state) => (
        <Screen title={t('forms')} onBack={() => props.navigation.popTo('Forms')}>
          {state}
        </Screen>
      )}
    >
      {(form) => (
        <EditorProvider key={form.id} form={form}>
          <OpenForm {...props} />
        </EditorProvider>
      )}
    </Loaded>
  );
}
