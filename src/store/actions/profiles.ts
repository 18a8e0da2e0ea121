import { addChild, deleteChild, editChild, findChild } from '@/rules/family/children';
import { newFamily } from '@/rules/family/household';
import {
  editedChildInput,
  newChildInput,
  newPinInput,
  parseInput,
  type ChildDraft,
  type NewPinDraft,
} from '@/rules/input/inputs';
import { Refusal } from '@/rules/input/refusal';
import type { Engine } from '@/store/engine';
import { hashPin } from '@/store/pinCheck';
import { saving } from '@/store/saving';
import type { Family, Moment } from '@/types/family';

export function profileActions(engine: Engine) {
  const { crypto, secrets } = engine.services;

  async function withNewChild(family: Family, id: string, draft: ChildDraft, now: Moment) {
    const { pin, ...fields } = parseInput(newChildInput, draft);
    const pinHash = await hashPin(crypto, family.household.pinSalt, pin);
    return addChild(family, { ...fields, id, pinHash }, now);
  }

  return {
    /** The only save of onboarding, so one that is cut short leaves nothing behind. */
    finishOnboarding: (parent: NewPinDraft, child: ChildDraft, verseEnabled: boolean) =>
      engine.run('nobody', async (now) => {
        const { isLoaded, fault, family: current, isSpareUnread } = engine.state.getState();
        if (!isLoaded || fault || current) throw new Refusal('This device is already set up');
        const pinSalt = crypto.uuid();
        const parentPinHash = await hashPin(crypto, pinSalt, parseInput(newPinInput, parent).pin);
        const empty = newFamily({ parentPinHash, pinSalt, verseEnabled, isSpareUnread }, now);
        const family = await withNewChild(empty, crypto.uuid(), child, now);
        await saving(secrets.save(pinSalt));
        await engine.commit(family);
      }),

    /** An editor takes its id when it opens, so that saving twice cannot add two. */
    newId: () => crypto.uuid(),

    saveChild: (id: string, draft: ChildDraft) =>
      engine.change('parent', async (family, now) => {
        const child = findChild(family, id);
        if (!child) return withNewChild(family, id, draft, now);
        const { pin, ...fields } = parseInput(editedChildInput, draft);
        const pinHash = pin ? await hashPin(crypto, family.household.pinSalt, pin) : child.pinHash;
        return editChild(family, { ...fields, id, pinHash }, now);
      }),

    deleteChild: (childId: string, typedName: string) =>
      engine.change('parent', (family) => deleteChild(family, childId, typedName)),
  };
}
