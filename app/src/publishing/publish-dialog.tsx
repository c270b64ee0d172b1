import { isMissing, phrasesOf } from '@intray/core/translating/phrases';
import { listFirstApprovals, listSingleUserClosers } from '@intray/core/workflow/buttons';
import { useMutation } from '@tanstack/react-query';
import Languages from 'lucide-react-native/icons/languages';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEditor, useEditorState } from '../drafting/editor-context';
import { useNames } from '../drafting/names';
import { useVersion } from '../forms/queries';
import { useReaders } from '../forms/readers';
import { useLanguageName } from '../languages/names';
import { useServices } from '../platform/services';
import { useErrorText } from '../server/errors';
import { Loaded } from '../server/loaded';
import { Banner } from '../ui/banner';
import { Dialog } from '../ui/dialog';
import { ChangeList } from './change-list';

interface Props {
  onFirstVersion: () => void;
  onClose: () => void;
}

function ChangesSinceLive(): ReactNode {
  const { form, draft } = useEditor().state();
  return (
    <Loaded query={useVersion(form.id, form.version)}>
      {(live) => <ChangeList before={live} after={draft} />}
    </Loaded>
  );
}

function FourEyesNotice(): ReactNode {
  const { t } = useTranslation('publishing');
  const names = useNames();
  const { workflow } = useEditor().state().draft;
  const labels = listSingleUserClosers(workflow).map(({ label }) => names.text(label));
  if (listFirstApprovals(workflow).length === 0 || labels.length === 0) return null;
  return <Banner tone="amber" message={t('closesAlone', { list: labels.join(', ') })} />;
}

export function PublishDialog({ onFirstVersion, onClose }: Props): ReactNode {
  const { t } = useTranslation('publishing');
  const services = useServices();
  const editor = useEditor();
  const form = useEditorState((state) => state.form);
  const readersOf = useReaders();
  const languageName = useLanguageName();
  const { draft } = editor.state();
  const phrases = phrasesOf(draft);
  const gaps = draft.definition.languages.flatMap((language) => {
    const count = phrases.filter((phrase) => isMissing(phrase, language)).length;
    return count > 0 ? `${languageName(language)} (${count})` : [];
  });
  const { mutate, isPending, error } = useMutation({
    mutationFn: editor.publish,
    onSuccess(version) {
      services.toast(t('published', { version }));
      onClose();
      if (version === 1) onFirstVersion();
    },
  });
  return (
    <Dialog
      title={t('confirmTitle', { version: form.version + 1 })}
      action={{ label: t('confirm'), isBusy: isPending, onPress: () => mutate() }}
      error={useErrorText(error)}
      width={560}
      onClose={onClose}
    >
      {form.version > 0 && <ChangesSinceLive />}
      {gaps.length > 0 && (
        <Banner
          tone="blue"
          icon={Languages}
          message={t('untranslated', { list: gaps.join(', ') })}
        />
      )}
      <FourEyesNotice />
      <Banner tone="grey" icon={Users} message={readersOf(form.inboxId) ?? ''} />
    </Dialog>
  );
}
