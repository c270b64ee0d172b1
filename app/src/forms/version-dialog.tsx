import type { FormVersion } from '@intray/core/api/routes/forms';
import Eye from 'lucide-react-native/icons/eye';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { VersionPreview } from '../designer/preview/version-preview';
import { useEditor, useEditorState } from '../drafting/editor-context';
import { useServices } from '../platform/services';
import { ChangeList } from '../publishing/change-list';
import { Loaded } from '../server/loaded';
import { useMay } from '../sign-in/queries';
import { Dialog } from '../ui/dialog';
import { Select } from '../ui/select';
import { useVersion } from './queries';

function Comparison({ version, other }: { version: FormVersion; other: number }): ReactNode {
  const id = useEditorState(({ form }) => form.id);
  return (
    <Loaded query={useVersion(id, other)}>
      {(loaded) =>
        other < version.version ? (
          <ChangeList before={loaded} after={version} />
        ) : (
          <ChangeList before={version} after={loaded} />
        )
      }
    </Loaded>
  );
}

export function VersionDialog({
  number,
  onClose,
}: {
  number: number;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation('forms');
  const services = useServices();
  const editor = useEditor();
  const { form, draft } = editor.state();
  const query = useVersion(form.id, number);
  const mayDesign = useMay('design');
  // 0 stands for the draft.
  const [other, setOther] = useState(number - 1);
  const [isViewing, setIsViewing] = useState(false);
  const title = t('versionNumber', { version: number });
  const others = Array.from({ length: form.version + 1 }, (_, value) => ({
    value,
    label: value > 0 ? t('versionNumber', { version: value }) : t('status.draft'),
  }));

  function restore({ definition, workflow }: FormVersion): void {
    editor.change({ definition, workflow }, { select: null });
    services.toast(t('versions.restored', { version: number }));
    onClose();
  }

  const version = query.data;
  if (version && isViewing)
    return <VersionPreview title={title} version={version} onClose={() => setIsViewing(false)} />;
  return (
    <Dialog
      {...{ title, onClose }}
      width={600}
      aside={{ label: t('versions.view'), icon: Eye, onPress: () => setIsViewing(true) }}
      action={
        version && mayDesign
          ? { label: t('versions.restore'), onPress: () => restore(version) }
          : undefined
      }
    >
      <Select
        label={t('versions.compare')}
        options={others.filter(({ value }) => value !== number)}
        value={other}
        onChange={setOther}
      />
      <Loaded query={query}>
        {(loaded) =>
          other > 0 ? (
            <Comparison version={loaded} other={other} />
          ) : (
            <ChangeList before={loaded} after={draft} />
          )
        }
      </Loaded>
    </Dialog>
  );
}
