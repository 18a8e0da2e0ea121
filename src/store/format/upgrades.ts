import type { MonthRef } from '@/types/family';
import { FORMAT, FormatError } from './envelope';
import type { LabelFinder } from './fields';
import { upgradePage1, upgradeRoot1 } from './format1';

/** Takes one format's values to the next format's. */
interface Upgrade {
  root: (json: unknown) => unknown;
  page: (data: string, ref: MonthRef, labelOf: LabelFinder) => string;
}

/** By the format that each one reads. Add one for each new format, and change none. */
const UPGRADES: Record<number, Upgrade> = {
  1: {
    // Called through, so that format 1's code is loaded only for a family that has it.
    root: (json) => upgradeRoot1(json),
    page: (...page) => upgradePage1(...page),
  },
};

/** The upgrades from a stored format to the present one, in order. */
export const upgradesFrom = (format: number): Upgrade[] =>
  Array.from({ length: FORMAT - format }, (_, step) => {
    const upgrade = UPGRADES[format + step];
    if (!upgrade) throw new FormatError('damaged');
    return upgrade;
  });
