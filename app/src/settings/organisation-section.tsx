import { limits } from '@intray/core/limits';
import timeZones from '@vvo/tzdb/time-zones-names.json';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LanguageList } from '../languages/language-list';
import { useErrorToast } from '../server/errors';
import { useChange } from '../server/routes';
import { useFormats } from '../shell/formats';
import { useMember } from '../sign-in/queries';
import { Badge } from '../ui/badge';
import { Button } from '../ui/button';
import { Hint } from '../ui/labelled';
import { Row, Stack } from '../ui/layout';
import { Panel, Panels } from '../ui/panels';
import { Select } from '../ui/select';
import { Text } from '../ui/text';
import { TextField } from '../ui/text-field';
import { ColourField, LogoPanel } from './branding';
import { CalendarPanel } from './calendar-panel';
import { DesignerOrigins } from './designer-origins';
import { Section } from './section';

function Particulars(): ReactNode {
  const { t } = useTranslation(['settings', 'ui']);
  const { organisation } = useMember();
  const [body, setBody] = useState(organisation);
  const change = useChange((api) => api('PUT /organisation', { body }), {
    toast: t('ui:saved'),
    onError: useErrorToast(),
  });
  const zones = [...new Set([organisation.timeZone, ...timeZones, 'UTC'])];
  return (
    <Panel title={t('organisation')}>
      <TextField
        label={t('ui:name')}
        error={body.name.trim() ? undefined : t('ui:nameMissing')}
        value={body.name}
        onChange={(name) => setBody({ ...body, name })}
        maxLength={limits.nameLength}
      />
      <Select
        label={t('timeZone')}
        hint={t('timeZoneHint')}
        options={zones.map((value) => ({ value, label: value.replaceAll('_', ' ') }))}
        value={body.timeZone}
        onChange={(timeZone) => setBody({ ...body, timeZone })}
      />
      <ColourField
        value={body.colour ?? null}
        onChange={(colour) => setBody({ ...body, colour })}
      />
      <Stack gap={1}>
        <LanguageList {...body} onChange={(languages) => setBody({ ...body, ...languages })} />
        <Hint>{t('languagesHint')}</Hint>
      </Stack>
      <Row>
        <Button
          variant="primary"
          label={t('ui:save')}
          disabled={!body.name.trim()}
          isBusy={change.isPending}
          onPress={() => change.mutate()}
        />
      </Row>
    </Panel>
  );
}

function Plan(): ReactNode {
  const { t } = useTranslation(['settings', 'shell', 'server']);
  const formats = useFormats();
  const { plan, trial, upgradeRequestedAt } = useMember().organisation;
  const request = useChange((api) => api('POST /organisation/upgrade-request'), {
    onError: useErrorToast(),
  });
  if (!plan) return null;
  if (!trial)
    return (
      <Panel title={t('plan')}>
        <Text>{t('paid')}</Text>
      </Panel>
    );
  return (
    <Panel title={t('plan')}>
      <Row>
        <Badge
          tone={plan === 'trial' ? 'blue' : 'red'}
          label={t('shell:trial', { count: trial.daysLeft })}
        />
      </Row>
      <Text>
        {plan === 'trial'
          ? t('trialUntil', { when: formats.dateAndTime(trial.endsAt) })
          : t('server:errors.trial_expired')}
      </Text>
      <Row>
        <Button
          label={t('askForUpgrade')}
          isBusy={request.isPending}
          onPress={() => request.mutate()}
        />
      </Row>
      <Hint>
        {upgradeRequestedAt && t('upgradeAsked', { when: formats.dateAndTime(upgradeRequestedAt) })}
      </Hint>
    </Panel>
  );
}

export function OrganisationSection(): ReactNode {
  return (
    <Section name="organisation">
      <Panels>
        <Plan />
        <Particulars />
        <LogoPanel />
        <CalendarPanel />
        <DesignerOrigins />
      </Panels>
    </Section>
  );
}
