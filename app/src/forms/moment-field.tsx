import { instantAt, wallClockIn } from '@intray/core/calendar/wall-clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMember } from '../sign-in/queries';
import { Row, Stack } from '../ui/layout';
import { ParsedField } from '../ui/parsed-field';
import { DateField } from '../ui/typed-fields';

interface Props {
  label: string;
  value: string | undefined;
  /** The time that a newly typed date starts with. */
  usualTime: string;
  onChange: (instant: string | undefined) => void;
}

/** A date and a time in the organisation's time zone. */
export function MomentField({ label, value, usualTime, onChange }: Props): ReactNode {
  const { t } = useTranslation('forms');
  const { timeZone } = useMember().organisation;
  const { day, time } = value
    ? wallClockIn(timeZone, new Date(value))
    : { day: undefined, time: usualTime };
  const set = (newDay: string | undefined, newTime: string): void =>
    onChange(newDay && instantAt(timeZone, newDay, newTime).toISOString());

  function parseTime(text: string): { value: string } | { error: string } {
    const [, hours, minutes = '00'] =
      /^([01]?\d|2[0-3])(?:[:.]([0-5]\d))?$/.exec(text.trim()) ?? [];
    return hours
      ? { value: `${hours.padStart(2, '0')}:${minutes}` }
      : { error: t('settings.notATime') };
  }

  return (
    <Row align="flex-end">
      <Stack fill>
        <DateField label={label} value={day} onChange={(typed) => set(typed, time)} />
      </Stack>
      {day ? (
        <Stack fill>
          <ParsedField
            label={t('settings.time', { timeZone })}
            value={time}
            spell={String}
            parse={parseTime}
            onChange={(typed) => set(day, typed)}
          />
        </Stack>
      ) : null}
    </Row>
  );
}
