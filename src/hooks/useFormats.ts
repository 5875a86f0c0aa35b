import { formatDollars, formatRate } from '@farline/common/money';
import { useMemo } from 'react';

import { formatDay, formatMoment } from '@/i18n/dates';

import { useServices } from './useApp';

/** Money and dates in the device's language. */
export function useFormats() {
  const { locale } = useServices();

  return useMemo(
    () => ({
      dollars: (cents: number) => formatDollars(cents, locale.language),
      rate: (cents: number) => formatRate(cents, locale.language),
      day: (time: number) => formatDay(time, locale),
      moment: (time: number) => formatMoment(time, locale),
    }),
    [locale]
  );
}
