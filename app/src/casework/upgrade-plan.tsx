/** "Move to the current workflow": which status becomes which, and what follows from it. */
import type { BulkDeed, StatusMapping } from '@intray/core/api/deeds';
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

function mappingOf(plans: UpgradePlan[]): StatusMapping {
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
  const labelOf = useColumnLabel();
  const { formId, name, version, upToDate } = plan;
  const options = plan.states.map((state) => ({ value: state.key, label: labelOf(state) }));
  return (
    <Stack gap={3}>
      <Text variant="strong">{t('target', { name, version })}</Text>
      {plan.groups.map(({ from, to, label, count, overdue }) => (
        <Select
          key={from}
          label={t('group', { count, status: labelOf({ key: from, label }) })}
          hint={overdue > 0 && t('overdue', { count: overdue })}
          options={options}
          value={to}
          onChange={(chosen) => onMap({ formId, version, from, to: chosen })}
        />
      ))}
      {upToDate > 0 && <Text>{t('upToDate', { count: upToDate })}</Text>}
      {(['missing', 'emptied'] as const).map(
        (kind) =>
          plan[kind].length > 0 && (
            <Banner
              key={kind}
              tone="amber"
              message={t(kind, { fields: plan[kind].map(labelOf).join(', ') })}
            />
          ),
      )}
    </Stack>
  );
}

/** There is a deed once every status is mapped. */
export function useUpgradePlan(items: Match[] | undefined): {
  deed: BulkDeed | undefined;
  plan: ReactNode;
} {
  const { t } = useTranslation('casework', { keyPrefix: 'upgrade' });
  const api = useApi();
  const [mapping, setMapping] = useState<StatusMapping>([]);
  const [runsPassedTimers, setRunsPassedTimers] = useState(false);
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
  const late = plans.reduce((total, plan) => total + plan.withPassedTimers, 0);
  const isReady = groups.length > 0 && groups.every(({ to }) => to) && !query.isPlaceholderData;
  return {
    deed: isReady ? { kind: 'upgrade', mapping: mappingOf(plans), runsPassedTimers } : undefined,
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
        {late > 0 && (
          <Switch
            label={t('runTimers')}
            hint={t('passedTimers', { count: late })}
            isOn={runsPassedTimers}
            onChange={setRunsPassedTimers}
          />
        )}
      </>
    ),
  };
}
