import type { Input } from '@intray/core/api/routes';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useForms } from '../forms/queries';
import { useDownload } from '../server/download';
import { useErrorText } from '../server/errors';
import { Banner } from '../ui/banner';
import { MenuButton } from '../ui/menu';

/** Tries a stylesheet or a Word template on made-up answers to a form. */
export function SampleButton({
  bodyOf,
}: {
  bodyOf: () => Promise<Input<'POST /integrations/test'>['body']>;
}): ReactNode {
  const { t } = useTranslation('integrations');
  const forms = useForms().data ?? [];
  const { mutate, isPending, error } = useDownload({ showsOwnError: true });
  const fault = useErrorText(error);
  const items = forms.map(({ id: formId, name }) => ({
    label: name,
    onPress: () =>
      mutate(async (api) =>
        api('POST /integrations/sample', { body: { ...(await bodyOf()), formId }, isSlow: true }),
      ),
  }));
  return (
    <>
      <MenuButton
        variant="link"
        label={t('trySample')}
        icon={Play}
        isBusy={isPending}
        items={items}
      />
      {fault ? <Banner tone="red" message={fault} /> : null}
    </>
  );
}
