import { assertWaitIsOver } from '@/rules/access/eraseWait';
import { patchHousehold } from '@/rules/family/household';
import { newPinInput, parseInput, pinsInput, type EraseAllDraft } from '@/rules/input/inputs';
import { PARENT } from '@/rules/access/pins';
import { attempt, Refusal, type Outcome } from '@/rules/input/refusal';
import {
  ownersNeedingPins,
  pinFieldOf,
  restoreFamily,
  type Backup,
} from '@/rules/recovery/restore';
import { continueWithout } from '@/rules/recovery/salvage';
import type { PickedFile } from '@/services/types';
import type { Engine } from '@/store/engine';
import {
  BACKUP_PROBLEMS,
  decodeBackup,
  encodeBackup,
  MOST_BACKUP_BYTES,
} from '@/store/format/backup';
import { checkEraseGuard, requireKnownFamily } from '@/store/guards';
import { hashPin } from '@/store/pinCheck';
import { saving } from '@/store/saving';
import { knownFamily, type PickerResult } from '@/store/state';
import type { Family, Moment } from '@/types/family';

const NOT_SAVED = "The file couldn't be written there. Choose another folder, or free some space";
const NOT_READ = "That file couldn't be read. Copy it to this device and try again";

/** The guard's fields, `repeatedPin`, and a new PIN under each `pinFieldOf`. */
export type RestoreDraft = EraseAllDraft & Record<string, string>;

/** The time is in the name because iOS refuses a name that the folder has. */
const fileNameAt = ({ today, instant }: Moment) =>
  `habit-tracker-${today}-${instant.slice(11, 19).replaceAll(':', '')}.json`;

async function openFile(file: PickedFile): Promise<PickerResult> {
  if (file.size > MOST_BACKUP_BYTES)
    return { kind: 'notOpened', message: BACKUP_PROBLEMS.tooLarge };
  const bytes = await file.bytes();
  const read = attempt(() => decodeBackup(bytes));
  return read.ok
    ? { kind: 'opened', backup: read.value }
    : { kind: 'notOpened', message: read.message };
}

// The pickers run outside the queue, which must not wait for a person. Whoever was allowed at the
// tap is served, although Android's picker has locked the Parent Panel by the time it answers.
export function backupActions(engine: Engine) {
  const { state } = engine;
  const { files, crypto, secrets } = engine.services;
  const report = (pickerResult: PickerResult | null) => state.setState({ pickerResult });

  const fileOf = (family: Family, now: Moment) => ({ now, text: encodeBackup(family, now) });

  async function saveFile(prepared: Outcome<ReturnType<typeof fileOf>>): Promise<Outcome> {
    if (!prepared.ok) return prepared;
    const { now, text } = prepared.value;
    const name = fileNameAt(now);
    const isSaved = await files.save(name, text).catch(() => {
      report({ kind: 'notSaved', message: NOT_SAVED });
    });
    if (!isSaved) return prepared;
    // The file is saved whether or not its date can be.
    await engine.change('anyone', (family) =>
      patchHousehold(family, { lastBackupAt: now.instant }),
    );
    report({ kind: 'saved', name });
    return prepared;
  }

  async function hashNewPins(backup: Backup, draft: RestoreDraft, salt: string) {
    const owners = ownersNeedingPins(backup, knownFamily(state.getState()));
    const typed = owners.map((owner) => [pinFieldOf(owner), draft[pinFieldOf(owner)] ?? '']);
    const pins = parseInput(pinsInput, Object.fromEntries(typed));
    if (owners.includes(PARENT)) {
      parseInput(newPinInput, { pin: draft.pin ?? '', repeatedPin: draft.repeatedPin ?? '' });
    }
    const hashes: Record<string, string> = {};
    for (const owner of owners) {
      hashes[owner] = await hashPin(crypto, salt, pins[pinFieldOf(owner)] ?? '');
    }
    return hashes;
  }

  return {
    saveBackup: () => engine.withFamily('parent', fileOf).then(saveFile),

    saveBackupAfterWait: () =>
      engine
        .run('nobody', (now) => {
          const family = requireKnownFamily(engine);
          assertWaitIsOver(family, now);
          const { fault, spare } = state.getState();
          if (fault?.cause !== 'lostPages') return fileOf(family, now);
          return fileOf(spare ?? continueWithout(fault, now), now);
        })
        .then(saveFile),

    /** Picks a file and checks all of it. Nothing changes until `restoreBackup`. */
    async openBackup(): Promise<Outcome> {
      const allowed = await engine.run(state.getState().family ? 'parent' : 'nobody', () => {});
      if (!allowed.ok) return allowed;
      try {
        const file = await files.pick();
        if (file) report(await openFile(file));
      } catch {
        report({ kind: 'notOpened', message: NOT_READ });
      }
      return allowed;
    },

    restoreBackup: (draft: RestoreDraft) =>
      engine.run('anyone', async () => {
        const { pickerResult } = state.getState();
        if (pickerResult?.kind !== 'opened') throw new Refusal('Choose a backup file first');
        await checkEraseGuard(engine, draft);
        const current = knownFamily(state.getState());
        const salt = current?.household.pinSalt ?? crypto.uuid();
        const hashes = await hashNewPins(pickerResult.backup, draft, salt);
        const family = restoreFamily(pickerResult.backup, current, salt, hashes);
        if (!current) await saving(secrets.save(salt));
        await engine.commit(family);
        report(null);
      }),

    dismissPickerResult: () => report(null),
  };
}
