import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OriginsField } from '../forms/origins-field';
import { useErrorToast } from '../server/errors';
import { useChange } from '../server/routes';
import { useMember } from '../sign-in/queries';
import { Button } from '../ui/button';
import { Row } from '../ui/layout';
import { Panel } from '../ui/panels';

export function DesignerOrigins(): ReactNode {
  const { t } = useTranslation(['settings', 'ui']);
  const [origins, setOrigins] = useState(useMember().organisation.designerOrigins);
  const saving = useChange((api) => api('PUT /designer-origins', { body: { origins } }), {
    toast: t('ui:saved'),
    onError: useErrorToast(),
  });
  return (
    <Panel title={t('cms')}>
      <OriginsField
        label={t('cmsOrigins')}
        hint={t('cmsHint')}
        origins={origins}
        onChange={setOrigins}
      />
      <Row>
        <Button label={t('saveSites')} isBusy={saving.isPending} onPress={() => saving.mutate()} />
      </Row>
    </Panel>
  );
}
