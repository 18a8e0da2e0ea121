import type { MonthKey } from '@/types/family';

// By year, a letter for each month's place or a dot for no page. The root is written every day,
// and this keeps its growth to 22 characters a year for each child.
type Packed = Record<string, string>;
export type MonthPlace = [MonthKey, string];

export function packPlaces(months: MonthPlace[]): Packed {
  const years: Packed = {};
  for (const [month, place] of months) {
    const [year = '', number] = month.split('-');
    const letters = years[year] ?? '.'.repeat(12);
    years[year] = letters.slice(0, Number(number) - 1) + place + letters.slice(Number(number));
  }
  return years;
}

export const unpackPlaces = (years: Packed): MonthPlace[] =>
  Object.entries(years).flatMap(([year, letters]) =>
    Array.from(letters, (place, index): MonthPlace => {
      return [`${year}-${String(index + 1).padStart(2, '0')}`, place];
    }).filter(([, place]) => place !== '.'),
  );
