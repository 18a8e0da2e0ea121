import { assertWaitIsOver } from '@/rules/access/eraseWait';
import { PARENT } from '@/rules/access/pins';
import { onTheWall } from '@/rules/calendar/dates';
import { patchHousehold } from '@/rules/family/household';
import { newPinInput, parseInput, pinsInput, type EraseAllDraft } from '@/rules/input/inputs';
import { attempt, Refusal, type Outcome } from '@/rules/input/refusal';
import {
  ownersNeedingPins,
  pinFieldOf,
  restoreFamily,
  resume,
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
import { assertNoRescue, assertRetried, checkEraseGuard, requireKnownFamily } from '@/store/guards';
import { hashPin } from '@/store/pinCheck';
import { isLargerThan, saving } from '@/store/saving';
import { knownFamily, type AppState, type PickerResult } from '@/store/state';
import type { Family, Moment } from '@/types/family';

const NOT_SAVED = "The file couldn't be written there. Choose another folder, or free some space";
const TOO_LARGE = 'The history is too large for a backup that could be restored';
const NOT_READ = "That file couldn't be read. Copy it to this device and try again";

/** The guard's fields, `repeatedPin`, and a new PIN under each `pinFieldOf`. */
export type RestoreDraft = EraseAllDraft & Record<string, string>;

/** The time is in the name because iOS refuses a name that the folder has. */
const fileNameAt = ({ today, instant, utcOffset }: Moment) =>
  `habit-tracker-${today}-${onTheWall(instant, utcOffset).time.replaceAll(':', '')}.json`;

async function openFile(file: PickedFile): Promise<PickerResult> {
  if (file.size > MOST_BACKUP_BYTES) {
    return { kind: 'notOpened', message: BACKUP_PROBLEMS.tooLarge };
  }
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
  const { files, crypto, secrets, clock } = engine.services;
  const report = (pickerResult: PickerResult | null) => state.setState({ pickerResult });

  async function working<Value>(fileWork: AppState['fileWork'], work: () => Promise<Value>) {
    state.setState({ fileWork });
    return work().finally(() => state.setState({ fileWork: null }));
  }

  async function fileOf(family: Family, now: Moment) {
    await clock.letScreenDraw();
    const text = encodeBackup(family, now);
    if (isLargerThan(MOST_BACKUP_BYTES, text)) throw new Refusal(TOO_LARGE);
    return { now, text };
  }

  async function saveFile(
    prepare: () => Promise<Outcome<{ now: Moment; text: string }>>,
    onSaved?: () => void,
  ): Promise<Outcome> {
    const prepared = await working('saving', prepare);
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
    onSaved?.();
    report({ kind: 'saved', name });
    return prepared;
  }

  function fileAfterWait(now: Moment) {
    const family = requireKnownFamily(engine);
    assertWaitIsOver(family, now);
    assertRetried(engine);
    const { fault, rescue } = state.getState();
    return fileOf(
      fault?.cause === 'lostPages' ? (rescue?.family ?? continueWithout(fault, now)) : family,
      now,
    );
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

  async function restore(draft: RestoreDraft, now: Moment) {
    const { pickerResult, isSpareUnread } = state.getState();
    if (pickerResult?.kind !== 'opened') throw new Refusal('Choose a backup file first');
    const { backup } = pickerResult;
    await checkEraseGuard(engine, draft);
    const current = knownFamily(state.getState());
    const device = {
      pinSalt: current?.household.pinSalt ?? crypto.uuid(),
      isSpareUnread: current?.household.isSpareUnread ?? isSpareUnread,
    };
    const family = restoreFamily(
      backup,
      current,
      device,
      await hashNewPins(backup, draft, device.pinSalt),
    );
    await working('restoring', async () => {
      await clock.letScreenDraw();
      if (!current) await saving(secrets.save(device.pinSalt));
      await engine.commit(resume(family, backup.saved.today, now));
    });
    report({ kind: 'restored' });
  }

  return {
    saveBackup: () => saveFile(() => engine.withFamily('parent', fileOf)),

    saveBackupAfterWait: () =>
      saveFile(
        () => engine.run('nobody', fileAfterWait),
        () => state.setState({ savedAfterWait: knownFamily(state.getState()) }),
      ),

    putOffBackup: () =>
      engine.change('parent', (family, now) =>
        patchHousehold(family, { backupPutOffAt: now.instant }),
      ),

    /** Picks a file and checks all of it. Nothing changes until `restoreBackup`. */
    async openBackup(): Promise<Outcome> {
      const allowed = await engine.run(state.getState().family ? 'parent' : 'nobody', () =>
        assertNoRescue(engine),
      );
      if (!allowed.ok) return allowed;
      try {
        const file = await files.pick();
        if (!file) return allowed;
        const opening = working('opening', () => clock.letScreenDraw().then(() => openFile(file)));
        report(await opening.finally(file.release));
      } catch {
        report({ kind: 'notOpened', message: NOT_READ });
      }
      return allowed;
    },

    restoreBackup: (draft: RestoreDraft) => engine.run('anyone', (now) => restore(draft, now)),

    dismissPickerResult: () => report(null),
  };
}
