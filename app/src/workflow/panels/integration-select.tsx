import type { IntegrationKind } from '@intray/core/api/routes/integrations';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLink } from '../../shell/links';
import { to } from '../../shell/routes';
import { useMay } from '../../sign-in/queries';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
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
  const link = useLink(to.settingsSection('integrations'));
  const mayAdd = useMay('administer');
  if (options.length > 0)
    return <Select label={t(`integrations:kinds.${kind}`)} options={options} {...select} />;
  return (
    <Banner tone="blue" message={t('noIntegration')}>
      {mayAdd && <Button label={t('openIntegrations')} {...link} />}
    </Banner>
  );
}
