/** Status mapping and preview for "Move to the current workflow". */
import type { BulkCommand, StatusMapping } from '@intray/core/api/commands';
import type { UpgradePlan } from '@intray/core/api/routes/casework';
import type { Match } from '@intray/core/api/routes/desk';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useId, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useColumnLabel } from '../inboxes/column-label';
import { Loaded } from '../server/loaded';
import { useApi } from '../sign-in/session';
import { Banner } from '../ui/banner';
import { Hint } from '../ui/labelled';
import { Stack } from '../ui/layout';
import { Select } from '../ui/select';
import { Switch } from '../ui/switch';
import { Text } from '../ui/text';

function buildStatusMapping(plans: UpgradePlan[]): StatusMapping {
  return plans.flatMap(({ formId, version, groups }) =>
    groups.flatMap(({ from, to }) => (to ? { formId, version, from, to } : [])),
  );
}

function FormPlan({
  plan,
  onMap,
}: {
  plan: UpgradePlan;
  onMap: (entry: StatusMapping[number]) => void;
}): ReactNode {
  const { t } = useTranslation('casework', { keyPrefix: 'upgrade' });
  const getLabel = useColumnLabel();
  const { formId, name, version, upToDate } = plan;
  const options = plan.states.map((state) => ({ value: state.key, label: getLabel(state) }));
  return (
    <Stack gap={3}>
      <Text variant="strong">{t('target', { name, version })}</Text>
      {plan.groups.map(({ from, to, label, count, overdue }) => (
        <Select
          key={from}
          label={t('group', { count, status: getLabel({ key: from, label }) })}
          hint={overdue > 0 && t('overdue', { count: overdue })}
          options={options}
          value={to}
          onChange={(selected) => onMap({ formId, version, from, to: selected })}
        />
      ))}
      {upToDate > 0 && <Text>{t('upToDate', { count: upToDate })}</Text>}
      {(['missing', 'emptied'] as const).map(
        (kind) =>
          plan[kind].length > 0 && (
            <Banner
              key={kind}
              tone="amber"
              message={t(kind, { fields: plan[kind].map(getLabel).join(', ') })}
            />
          ),
      )}
    </Stack>
  );
}

/** `command` is undefined until every status is mapped. */
export function useUpgradePlan(items: Match[] | undefined): {
  command: BulkCommand | undefined;
  plan: ReactNode;
} {
  const { t } = useTranslation('casework', { keyPrefix: 'upgrade' });
  const api = useApi();
  const [mapping, setMapping] = useState<StatusMapping>([]);
  const [runsExpiredTimers, setRunsExpiredTimers] = useState(false);
  const query = useQuery({
    queryKey: ['upgrade plan', useId(), mapping],
    queryFn: items
      ? () =>
          api('POST /submissions/upgrade-plan', {
            body: { ids: items.map(({ id }) => id), mapping },
            isSlow: true,
          })
      : skipToken,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const plans = query.data?.items ?? [];
  const groups = plans.flatMap((plan) => plan.groups);
  const expiredTimerCount = plans.reduce((total, plan) => total + plan.expiredTimerCount, 0);
  const isReady = groups.length > 0 && groups.every(({ to }) => to) && !query.isPlaceholderData;
  return {
    command: isReady
      ? { kind: 'upgrade', mapping: buildStatusMapping(plans), runsExpiredTimers }
      : undefined,
    plan: items && (
      <>
        <Hint>{t('hint')}</Hint>
        <Loaded query={query}>
          {() =>
            plans.map((plan) => (
              <FormPlan
                key={plan.formId}
                plan={plan}
                onMap={(entry) => setMapping([entry, ...mapping])}
              />
            ))
          }
        </Loaded>
        {expiredTimerCount > 0 && (
          <Switch
            label={t('runTimers')}
            hint={t('expiredTimers', { count: expiredTimerCount })}
            isOn={runsExpiredTimers}
            onChange={setRunsExpiredTimers}
          />
        )}
      </>
    ),
  };
}
