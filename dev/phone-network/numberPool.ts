import type { SavedList } from '../stand-ins/savedList';
import { SOLD_OUT_AREA_CODE } from './testNumbers';

interface Rental {
  e164: string;
  rentalId: string;
}

// 555-0100 to 555-0189. The last ten of the fictional range are left for the test numbers.
const NUMBERS_PER_AREA = 90;
const MOST_RESULTS = 8;

function numbersIn(areaCode: string): string[] {
  if (!/^[2-9]\d\d$/.test(areaCode) || areaCode === SOLD_OUT_AREA_CODE) return [];

  return Array.from({ length: NUMBERS_PER_AREA }, (_, index) => `+1${areaCode}5550${100 + index}`);
}

export function createNumberPool(rentals: SavedList<Rental>) {
  const rentalOf = (e164: string) => rentals.data.find((rental) => rental.e164 === e164);

  return {
    listHeld: () => rentals.data.map((rental) => rental.e164),

    search: (areaCode: string) =>
      numbersIn(areaCode)
        .filter((e164) => !rentalOf(e164))
        .slice(0, MOST_RESULTS),

    take({ e164, rentalId }: Rental): boolean {
      const isFree = numbersIn(e164.slice(2, 5)).includes(e164) && !rentalOf(e164);
      if (isFree) rentals.update((held) => held.push({ e164, rentalId }));

      return rentalOf(e164)?.rentalId === rentalId;
    },

    release({ e164, rentalId }: Rental) {
      const rental = rentalOf(e164);
      if (rental?.rentalId !== rentalId) return;

      rentals.update((held) => held.splice(held.indexOf(rental), 1));
    },
  };
}

export type NumberPool = ReturnType<typeof createNumberPool>;
