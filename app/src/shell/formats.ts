/** Times and counts, in the interface's language and the organisation's time zone. */
import { daysBetween } from '@intray/core/calendar/days';
import { dayIn } from '@intray/core/calendar/time-zones';
import { limits } from '@intray/core/limits';
import { localeOf } from '@intray/core/notation/notation';
import { formatNumber } from '@intray/core/notation/numbers';
import { useTranslation } from 'react-i18next';
import { useMember } from '../sign-in/queries';

const TIME = { hour: '2-digit', minute: '2-digit' } as const;
const DAY = { day: 'numeric', month: 'short' } as const;
const STYLES = {
  time: TIME,
  day: DAY,
  date: { ...DAY, year: 'numeric' },
  dayAndTime: { ...DAY, ...TIME },
  dateAndTime: { ...DAY, ...TIME, year: 'numeric' },
} as const;

const cached = new Map<string, Intl.DateTimeFormat>();

function formatFor(
  language: string,
  timeZone: string,
  style: keyof typeof STYLES,
): Intl.DateTimeFormat {
  const key = `${language} ${timeZone} ${style}`;
  const format =
    cached.get(key) ?? new Intl.DateTimeFormat(localeOf(language), { ...STYLES[style], timeZone });
  cached.set(key, format);
  return format;
}

export interface Formats {
  /** "4 min", "Yesterday" or "5 Jan". */
  age: (instant: string) => string;
  /** The time, with as much of the date as differs from today's. */
  moment: (instant: string) => string;
  /** Formats `instant` as a time if it is today, otherwise as a date. */
  formatDeadline: (instant: string) => string;
  dateAndTime: (instant: string) => string;
  count: (count: number) => string;
}

export function useFormats(): Formats {
  const { t, i18n } = useTranslation('shell');
  const { timeZone } = useMember().organisation;
  const format = (style: keyof typeof STYLES, instant: string): string =>
    formatFor(i18n.language, timeZone, style).format(new Date(instant));

  function distanceTo(instant: string): { minutes: number; days: number; isThisYear: boolean } {
    const [then, now] = [new Date(instant), new Date()];
    const [day, today] = [dayIn(timeZone, then), dayIn(timeZone, now)];
    const minutes = Math.floor((now.getTime() - then.getTime()) / 60_000);
    return {
      minutes,
      days: daysBetween(day, today),
      isThisYear: day.slice(0, 4) === today.slice(0, 4),
    };
  }

  return {
    age(instant) {
      const { minutes, days, isThisYear } = distanceTo(instant);
      if (days === 1) return t('yesterday');
      if (days !== 0) return format(isThisYear ? 'day' : 'date', instant);
      if (minutes < 1) return t('now');
      return minutes < 60
        ? t('minutes', { minutes })
        : t('hours', { hours: Math.floor(minutes / 60) });
    },
    moment(instant) {
      const { days, isThisYear } = distanceTo(instant);
      if (days === 0) return format('time', instant);
      return format(isThisYear ? 'dayAndTime' : 'dateAndTime', instant);
    },
    formatDeadline(instant) {
      const { days, isThisYear } = distanceTo(instant);
      return format(days === 0 ? 'time' : isThisYear ? 'day' : 'date', instant);
    },
    dateAndTime: (instant) => format('dateAndTime', instant),
    count: (count) =>
      formatNumber(Math.min(count, limits.counted), i18n.language) +
      (count > limits.counted ? '+' : ''),
  };
}
