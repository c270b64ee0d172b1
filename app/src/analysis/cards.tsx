import { periodsOf, type Period } from '@intray/core/analysis/periods';
import type { Analysis } from '@intray/core/api/routes/analysis';
import { formatDate } from '@intray/core/notation/dates';
import { localeOf } from '@intray/core/notation/notation';
import { formatNumber } from '@intray/core/notation/numbers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useColumnLabel } from '../inboxes/column-label';
import { toneOf } from '../ui/palette';
import { useTheme } from '../ui/theme';
import { CLOCK_UNITS, MINUTES_IN } from '../workflow/trigger-words';
import { ChartCard, type Figure } from './chart-card';
import { Bars, Ring } from './charts';
import type { Drill } from './drill';

interface Props {
  analysis: Analysis;
  drill: Drill;
}

const MOST_DAYS = 190;
const MOST_OPTIONS = 8;

function useCountCells(total: number): (count: number) => string[] {
  const { language } = useTranslation().i18n;
  return (count) => [
    formatNumber(count, language),
    `${formatNumber(Math.round((1000 * count) / total) / 10, language, { decimals: 1 })} %`,
  ];
}

export function DaysCard({ analysis: { days, total }, drill }: Props): ReactNode {
  const { t, i18n } = useTranslation('analysis');
  const cellsOf = useCountCells(total);
  const isMonthly = days.length > MOST_DAYS;
  const short = new Intl.DateTimeFormat(localeOf(i18n.language), {
    month: 'short',
    [isMonthly ? 'year' : 'day']: 'numeric',
    timeZone: 'UTC',
  });
  const figures = (periods: Period[], name: (day: string) => string): Figure[] =>
    periods.map(({ from, to, count }) => ({
      label: name(from),
      value: count,
      cells: cellsOf(count),
      onPress: count > 0 && drill ? () => drill({ from, to }) : undefined,
    }));
  return (
    <ChartCard
      isWide
      title={isMonthly ? t('perMonth') : t('perDay')}
      hint={t('total', { count: total })}
      heads={[t('day'), t('items'), t('share')]}
      firstLines={0}
      figures={figures(periodsOf(days, Infinity), (day) => formatDate(day, i18n.language))}
      chart={(width) => (
        <Bars
          width={width}
          figures={figures(periodsOf(days, MOST_DAYS), (day) => short.format(new Date(day)))}
        />
      )}
    />
  );
}

export function StatusCard({ analysis: { statuses, total }, drill }: Props): ReactNode {
  const { t } = useTranslation('analysis');
  const { tones } = useTheme().colours;
  const labelOf = useColumnLabel();
  const cellsOf = useCountCells(total);
  const figures = statuses.map((status) => ({
    label: labelOf(status),
    value: status.count,
    cells: cellsOf(status.count),
    colour: tones[toneOf(status.colour)].ink,
    onPress: drill && (() => drill({ status: status.key })),
  }));
  return (
    <ChartCard
      title={t('statuses')}
      heads={[t('status'), t('items'), t('share')]}
      figures={figures}
      chart={() => <Ring figures={figures} />}
    />
  );
}

export function StaysCard({ analysis: { stays }, drill }: Props): ReactNode {
  const { t, i18n } = useTranslation('analysis');
  const { tones } = useTheme().colours;
  const labelOf = useColumnLabel();
  if (stays.length === 0) return null;
  const chooseUnit = (seconds: number): (typeof CLOCK_UNITS)[number] =>
    CLOCK_UNITS.find((candidate) => seconds >= 120 * MINUTES_IN[candidate]) ?? 'minutes';
  const convertToUnit = (seconds: number, unit: (typeof CLOCK_UNITS)[number]): number =>
    Math.round(seconds / 6 / MINUTES_IN[unit]) / 10;
  const spell = (seconds: number): string =>
    `${formatNumber(convertToUnit(seconds, chooseUnit(seconds)), i18n.language)} ${t(`units.${chooseUnit(seconds)}`)}`;
  const unit = chooseUnit(Math.max(...stays.map(({ meanSeconds }) => meanSeconds)));
  const figures = stays.map((stay) => ({
    label: labelOf(stay),
    onPress: drill && (() => drill({ status: stay.key })),
    value: convertToUnit(stay.meanSeconds, unit),
    colour: tones[toneOf(stay.colour)].ink,
    cells: [formatNumber(stay.count, i18n.language), spell(stay.meanSeconds)],
  }));
  return (
    <ChartCard
      title={t('stays')}
      hint={t('staysHint', { unit: t(`units.${unit}`) })}
      heads={[t('status'), t('ended'), t('mean')]}
      figures={figures}
      chart={(width) => <Bars width={width} figures={figures} />}
    />
  );
}

export function ChoiceCards({ analysis: { choices, total }, drill }: Props): ReactNode {
  const { t } = useTranslation('analysis');
  const labelOf = useColumnLabel();
  const cellsOf = useCountCells(total);
  return choices.map((field) => {
    const figures = field.options
      .map((option) => ({
        label: labelOf(option),
        value: option.count,
        cells: cellsOf(option.count),
        onPress:
          drill && option.count > 0
            ? () => drill({ answer: `${field.key}:${option.key}` })
            : undefined,
      }))
      .sort((one, other) => other.value - one.value);
    return (
      <ChartCard
        key={field.key}
        title={labelOf(field)}
        heads={[t('option'), t('items'), t('share')]}
        figures={figures}
        chart={(width) => <Bars width={width} figures={figures.slice(0, MOST_OPTIONS)} />}
      />
    );
  });
}

export function NumbersCard({ analysis: { numbers }, drill }: Props): ReactNode {
  const { t, i18n } = useTranslation('analysis');
  const labelOf = useColumnLabel();
  const figures = numbers.map((field) => {
    const amounts = [field.sum, Number(field.mean.toFixed(field.decimals || 2))];
    const spell = (amount: number): string =>
      field.count > 0
        ? formatNumber(amount, i18n.language, {
            unit: field.unit,
            decimals: field.decimals || undefined,
          })
        : '–';
    return {
      label: `${labelOf(field)} (${formatNumber(field.count, i18n.language)})`,
      value: field.sum,
      cells: amounts.map(spell),
      onPress: drill && (() => drill({})),
    };
  });
  return (
    figures.length > 0 && (
      <ChartCard
        title={t('numbers')}
        cellWidth={112}
        heads={[t('field'), t('sum'), t('mean')]}
        figures={figures}
      />
    )
  );
}
