import { hasCode } from '@intray/core/api/problems';
import type { Named } from '@intray/core/api/shapes';
import { dayAfter, daysBetween } from '@intray/core/calendar/days';
import { dayIn } from '@intray/core/calendar/time-zones';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '../server/loaded';
import { useRead } from '../server/routes';
import type { AnalysisRoutes } from '../shell/routes';
import { Screen } from '../shell/screen';
import { useMember } from '../sign-in/queries';
import { Banner } from '../ui/banner';
import { EmptyState } from '../ui/empty-state';
import { Pane, Row, Scroll, Stack } from '../ui/layout';
import { asOptions, Select } from '../ui/select';
import { DateField } from '../ui/typed-fields';
import { ChoiceCards, DaysCard, NumbersCard, StatusCard, StaysCard } from './cards';
import { useDrill } from './drill';

const SPANS = [7, 30, 90, 365];

interface Scope {
  formId: string;
  from: string;
  to: string;
}

function Report({ scope: { formId, ...range } }: { scope: Scope }): ReactNode {
  const { t } = useTranslation('analysis');
  const query = useRead('GET /analysis/{id}', { params: { id: formId }, query: range });
  const { drill, question } = useDrill(query.data?.inboxes ?? [], { formId, ...range });
  if (hasCode(query.error, 'invalid_request'))
    return <Banner tone="amber" message={t('badRange')} />;
  return (
    <Loaded query={query}>
      {(analysis) => (
        <>
          {analysis.isPartial && <Banner tone="amber" message={t('partial')} />}
          {analysis.total === 0 ? (
            <EmptyState
              icon={ChartColumn}
              title={t('noneInRange')}
              message={t('noneInRangeHint')}
            />
          ) : (
            <Row wrap gap={4} align="stretch">
              {[DaysCard, StatusCard, StaysCard, ChoiceCards, NumbersCard].map((Part, index) => (
                <Part key={index} analysis={analysis} drill={drill} />
              ))}
            </Row>
          )}
          {question}
        </>
      )}
    </Loaded>
  );
}

function ScopeFields({
  forms,
  scope,
  today,
  onChange,
}: {
  forms: Named[];
  scope: Scope;
  today: string;
  onChange: (change: Partial<Scope>) => void;
}): ReactNode {
  const { t } = useTranslation('analysis');
  const wide = { flexGrow: 2, flexBasis: 160 };
  return (
    <Row wrap gap={3} align="flex-end" style={{ maxWidth: 820 }}>
      <Stack fill style={wide}>
        <Select
          label={t('form')}
          options={asOptions(forms)}
          value={scope.formId}
          onChange={(formId) => onChange({ formId })}
        />
      </Stack>
      <Stack fill style={wide}>
        <Select
          label={t('period')}
          prompt={t('ownRange')}
          options={SPANS.map((count) => ({ value: count, label: t('lastDays', { count }) }))}
          value={scope.to === today ? daysBetween(scope.from, today) + 1 : undefined}
          onChange={(days) => onChange({ from: dayAfter(today, 1 - days), to: undefined })}
        />
      </Stack>
      {(['from', 'to'] as const).map((name) => (
        <Stack key={name} fill style={{ flexBasis: 120 }}>
          <DateField
            label={t(name)}
            isRequired
            value={scope[name]}
            onChange={(day) => onChange({ [name]: day })}
          />
        </Stack>
      ))}
    </Row>
  );
}

export default function AnalysisScreen({
  route: { params },
  navigation,
}: NativeStackScreenProps<AnalysisRoutes, 'Analysis'>): ReactNode {
  const { t } = useTranslation(['analysis', 'shell']);
  const today = dayIn(useMember().organisation.timeZone, new Date());
  return (
    <Screen title={t('shell:analysis')}>
      <Loaded query={useRead('GET /analysis')}>
        {({ items: forms }) => {
          const formId = params?.formId ?? forms[0]?.id;
          if (!formId)
            return (
              <EmptyState
                icon={ChartColumn}
                title={t('nothingYet')}
                message={t('nothingYetHint')}
              />
            );
          const scope = {
            formId,
            from: params?.from ?? dayAfter(today, -29),
            to: params?.to ?? today,
          };
          return (
            <Pane ground="canvas">
              <Scroll>
                <ScopeFields
                  {...{ forms, scope, today }}
                  onChange={(change) => navigation.setParams(change)}
                />
                <Report scope={scope} />
              </Scroll>
            </Pane>
          );
        }}
      </Loaded>
    </Screen>
  );
}
