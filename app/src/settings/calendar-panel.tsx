import { parseDateList } from '@intray/core/calendar/date-list';
import { limits } from '@intray/core/limits';
import { typedDate } from '@intray/core/notation/dates';
import { notationOf } from '@intray/core/notation/notation';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorToast } from '../server/errors';
import { useChange } from '../server/routes';
import { useMember } from '../sign-in/queries';
import { Button } from '../ui/button';
import { Row } from '../ui/layout';
import { Panel } from '../ui/panels';
import { ParsedField } from '../ui/parsed-field';
import { TickList } from '../ui/tick-list';

/** `weekday` is 1 for Monday, as 2024-01-01 was. */
function formatWeekday(weekday: number, language: string): string {
  return new Date(2024, 0, weekday).toLocaleDateString(language, { weekday: 'long' });
}

export function CalendarPanel(): ReactNode {
  const { t, i18n } = useTranslation(['settings', 'ui']);
  const notation = notationOf(i18n.language);
  const [body, setBody] = useState(useMember().organisation.calendar);
  const [isParseable, setIsParseable] = useState(true);
  const saveMutation = useChange((api) => api('PUT /organisation/calendar', { body }), {
    toast: t('ui:saved'),
    onError: useErrorToast(),
  });

  function parseClosedDates(text: string): { value: string[] } | { error: string } {
    const list = parseDateList(text, notation);
    if ('invalidLine' in list)
      return { error: t('calendar.unreadable', { line: list.invalidLine }) };
    return list.days.length > limits.closedDates
      ? { error: t('calendar.tooMany', { limit: limits.closedDates }) }
      : { value: list.days };
  }

  return (
    <Panel title={t('calendar.title')}>
      <TickList
        label={t('calendar.week')}
        hint={t('calendar.hint')}
        error={body.weekdays.length === 0 ? t('calendar.noWeekday') : undefined}
        options={[1, 2, 3, 4, 5, 6, 7].map((weekday) => ({
          id: String(weekday),
          name: formatWeekday(weekday, i18n.language),
        }))}
        chosen={body.weekdays.map(String)}
        onChange={(selected) => setBody({ ...body, weekdays: selected.map(Number) })}
      />
      <ParsedField
        label={t('calendar.closedDates')}
        hint={t('calendar.closedHint', {
          from: typedDate('2027-12-24', notation),
          to: typedDate('2027-12-31', notation),
        })}
        multiline
        value={body.closedDates}
        spell={(days) => days.map((day) => typedDate(day, notation)).join('\n')}
        parse={parseClosedDates}
        onChange={(closedDates) => setBody({ ...body, closedDates })}
        onReadable={setIsParseable}
      />
      <Row>
        <Button
          label={t('calendar.save')}
          disabled={!isParseable || body.weekdays.length === 0}
          isBusy={saveMutation.isPending}
          onPress={() => saveMutation.mutate()}
        />
      </Row>
    </Panel>
  );
}
