// Building a formatter is slow on a phone, and a running cost is formatted every second.
const formatters = new Map<string, Intl.NumberFormat>();

export function formatDollars(cents: number, language: string): string {
  let formatter = formatters.get(language);

  if (!formatter) {
    formatter = new Intl.NumberFormat(language, { style: 'currency', currency: 'USD' });
    formatters.set(language, formatter);
  }

  return formatter.format(cents / 100);
}

export function formatRate(cents: number, language: string): string {
  return cents < 100 ? `${cents}¢` : formatDollars(cents, language);
}
