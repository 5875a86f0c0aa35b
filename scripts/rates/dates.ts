import { addDays } from 'date-fns/addDays';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';

const TIME_OF_DAY = /[T ,]+\d{1,2}:\d\d.*$/;

// Each order is tried with a short year and then with a full one.
const ORDERS = [
  ['d M yy', 'd M yyyy'],
  ['M d yy', 'M d yyyy'],
  ['d MMMM yy', 'd MMMM yyyy'],
  ['MMMM d yy', 'MMMM d yyyy'],
];

const SPREADSHEET_DAY_ZERO = new Date(1899, 11, 30);

/** Every day that the text can mean: two for 01/02/2030, and none for text that is no date. */
export function possibleDays(cell: string, today: Date): Date[] {
  const text = cell.replace(TIME_OF_DAY, '').replace(/[\s,./-]+/g, ' ');
  if (/^\d{5}(?: \d+)?$/.test(text)) return [addDays(SPREADSHEET_DAY_ZERO, parseInt(text, 10))];

  const orders = /^\d{4}/.test(text) ? [['yyyy M d', 'yyyyMMdd', 'yyyy MMMM d']] : ORDERS;

  return orders.flatMap(
    (formats) => formats.map((format) => parse(text, format, today)).find(isValid) ?? []
  );
}
