import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';

import type { DeviceLocale } from '@/services/locale/locale';

const STYLES = {
  time: { hour: 'numeric', minute: '2-digit' },
  dayAndTime: { month: 'short', day: 'numeric', hour: 'numeric', minute: '2-digit' },
  day: { year: 'numeric', month: 'long', day: 'numeric' },
} as const;

// Making a formatter takes milliseconds on a phone, and a list needs one for every row.
const formatters: Record<string, Intl.DateTimeFormat> = {};

function format(time: number, style: keyof typeof STYLES, { language, country }: DeviceLocale) {
  const tag = `${language}-${country}`;
  const formatter = (formatters[tag + style] ??= new Intl.DateTimeFormat(tag, STYLES[style]));

  return formatter.format(time);
}

export function formatDay(time: number, locale: DeviceLocale): string {
  return format(time, 'day', locale);
}

/** As short as its age allows: a time today, a day and time this year, and a date before that. */
export function formatMoment(time: number, locale: DeviceLocale): string {
  if (isToday(time)) return format(time, 'time', locale);

  return format(time, isThisYear(time) ? 'dayAndTime' : 'day', locale);
}
