import type { IntegrationKind } from '@intray/core/api/routes/integrations';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IntegrationDialog } from '../../integrations/integration-dialog';
import { useMay } from '../../sign-in/queries';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Stack } from '../../ui/layout';
import { asOptions, Select } from '../../ui/select';
import { useChoices } from '../choices';

interface Props {
  kind: IntegrationKind;
  value: string | undefined;
  onChange: (id: string) => void;
}

export function IntegrationSelect({ kind, ...select }: Props): ReactNode {
  const { t } = useTranslation(['workflow', 'integrations']);
  const options = asOptions(useChoices().integrations.filter((one) => one.kind === kind));
  const mayAdd = useMay('administer');
  const [isAdding, setIsAdding] = useState(false);
  return (
    <Stack>
      {options.length > 0 ? (
        <Select label={t(`integrations:kinds.${kind}`)} options={options} {...select} />
      ) : (
        !mayAdd && <Banner tone="blue" message={t('noIntegration')} />
      )}
      {mayAdd && (
        <Button
          variant={options.length > 0 ? 'link' : 'secondary'}
          label={t('integrations:add')}
          icon={Plus}
          onPress={() => setIsAdding(true)}
        />
      )}
      {isAdding && (
        <IntegrationDialog
          integration={{ kind }}
          onCreated={select.onChange}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Stack>
  );
}
