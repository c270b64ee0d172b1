import { ApiError } from '@intray/core/api/problems';
import { limits } from '@intray/core/limits';
import {
  readSheet,
  sheetFromCsv,
  sheetOf,
  withRewordings,
  type SheetReading,
} from '@intray/core/translating/sheet';
import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Upload from 'lucide-react-native/icons/upload';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDefinition, useEditor } from '../drafting/editor-context';
import { useLanguageName } from '../languages/names';
import { textOf } from '../platform/files';
import { useServices } from '../platform/services';
import { useErrorText, useErrorToast } from '../server/errors';
import { useApi } from '../sign-in/session';
import { Banner } from '../ui/banner';
import { Dialog } from '../ui/dialog';
import { Hint } from '../ui/labelled';
import { Stack } from '../ui/layout';
import { MenuButton } from '../ui/menu';
import { Text } from '../ui/text';
import { Tick } from '../ui/tick';

const MOST_PREVIEWED = 100;

function SheetPreview({
  reading,
  onClose,
}: {
  reading: SheetReading;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation('translating');
  const editor = useEditor();
  const nameOf = useLanguageName();
  const { unknownIds, unknownColumns } = reading;
  // The form may have been reworded while the sheet was out, so its originals are taken only on request.
  const [takesOriginals, setTakesOriginals] = useState(false);
  const { defaultLanguage } = useDefinition();
  const translations = reading.rewordings.filter(({ language }) => language !== defaultLanguage);
  const originals = reading.rewordings.length - translations.length;
  const rewordings = takesOriginals ? reading.rewordings : translations;
  const count = rewordings.length;

  function apply(): void {
    editor.change(withRewordings(editor.state().draft, rewordings));
    onClose();
  }

  return (
    <Dialog
      title={t('willChange', { count })}
      width={640}
      action={count > 0 ? { label: t('apply'), onPress: apply } : undefined}
      onClose={onClose}
    >
      {unknownColumns.length > 0 && (
        <Banner tone="amber" message={t('unknownColumns', { list: unknownColumns.join(', ') })} />
      )}
      {unknownIds.length > 0 && (
        <Banner
          tone="amber"
          message={t('unknownRows', { list: unknownIds.slice(0, 10).join(', ') })}
        />
      )}
      {originals > 0 && (
        <Tick
          role="checkbox"
          label={t('takeOriginals', { count: originals, language: nameOf(defaultLanguage) })}
          isChecked={takesOriginals}
          onPress={() => setTakesOriginals(!takesOriginals)}
        />
      )}
      {rewordings.slice(0, MOST_PREVIEWED).map(({ phrase, language, before, after }, index) => (
        <Stack key={index}>
          <Hint>
            {[t(`kinds.${phrase.kind}`), nameOf(language), before && t('was', { text: before })]
              .filter(Boolean)
              .join(' · ')}
          </Hint>
          <Text numberOfLines={4}>{after}</Text>
        </Stack>
      ))}
    </Dialog>
  );
}

export function SheetMenu(): ReactNode {
  const { t } = useTranslation(['translating', 'forms']);
  const services = useServices();
  const api = useApi();
  const editor = useEditor();
  const nameOf = useLanguageName();

  const exporting = useMutation({
    async mutationFn() {
      const { draft } = editor.state();
      await services.saveFile(
        await api('POST /text-sheets', {
          body: { name: draft.name, rows: sheetOf(draft, nameOf) },
        }),
      );
    },
    onError: useErrorToast(),
  });

  const importing = useMutation({
    async mutationFn() {
      const [file] = await services.pickFiles();
      if (!file) return undefined;
      if (file.size > limits.formFileBytes) throw new ApiError('too_large');
      const rows = /\.xlsx$/i.test(file.name)
        ? (await api('POST /text-sheets/reading', { body: await file.bytes() })).rows
        : sheetFromCsv(await textOf(file));
      return readSheet(editor.state().draft, rows) ?? 'noHeader';
    },
  });
  const serverFault = useErrorText(importing.error instanceof ApiError && importing.error);
  const fault =
    importing.data === 'noHeader'
      ? t('noHeader')
      : importing.error && (serverFault ?? t('notText'));

  return (
    <>
      <MenuButton
        label={t('sheet')}
        icon={FileSpreadsheet}
        isBusy={exporting.isPending}
        items={[
          { label: t('export'), icon: Download, onPress: () => exporting.mutate() },
          { label: t('import'), icon: Upload, onPress: () => importing.mutate() },
        ]}
      />
      {typeof importing.data === 'object' && (
        <SheetPreview reading={importing.data} onClose={importing.reset} />
      )}
      {fault ? (
        <Dialog title={t('forms:import.failed')} onClose={importing.reset}>
          <Text>{fault}</Text>
        </Dialog>
      ) : null}
    </>
  );
}
