import type { MonthRef } from '@/types/family';
import { FORMAT, FormatError } from './envelope';
import type { LabelFinder } from './fields';
import { upgradePage1, upgradeRoot1 } from './former/format1';
import { upgradeBackup2, upgradePage2, upgradeRoot2 } from './former/format2';

export { formerTasksOf, isFormerAside, withTotals } from './former/format1Leftovers';

/** Takes one format's values to the next format's. */
interface Upgrade {
  root: (json: unknown) => unknown;
  page: (data: string, ref: MonthRef, labelOf: LabelFinder) => string;
  /** Format 1 had no backups. `isIntact` is whether the file's checksum held in its own format. */
  backup?: (json: unknown) => { json: unknown; isIntact: boolean };
}

/** By the format that each one reads. Add one for each new format, and change none. */
const UPGRADES: Record<number, Upgrade> = {
  1: {
    // Called through, so that a format's code is loaded only for a family that has it.
    root: (json) => upgradeRoot1(json),
    page: (...page) => upgradePage1(...page),
  },
  2: {
    root: (json) => upgradeRoot2(json),
    page: (data) => upgradePage2(data),
    backup: (json) => upgradeBackup2(json),
  },
};

/** The upgrades from a stored format to the present one, in order. */
export const upgradesFrom = (format: number): Upgrade[] =>
  Array.from({ length: FORMAT - format }, (_, step) => {
    const upgrade = UPGRADES[format + step];
    if (!upgrade) throw new FormatError('damaged');
    return upgrade;
  });
