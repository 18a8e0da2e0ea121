import { addChild, deleteChild, editChild } from '@/rules/children';
import { newFamily } from '@/rules/household';
import {
  editedChildInput,
  newChildInput,
  newPinInput,
  parseInput,
  type ChildDraft,
  type NewPinDraft,
} from '@/rules/inputs';
import { findChild } from '@/rules/lookup';
import { Refusal } from '@/rules/refusal';
import type { Family, Moment } from '@/types/family';
import { saving, type Engine } from '@/store/engine';
import { hashPin } from '@/store/pinCheck';

export function profileActions(engine: Engine) {
  const { crypto, secrets } = engine.services;

  async function withNewChild(family: Family, id: string, draft: ChildDraft, now: Moment) {
    const { pin, ...fields } = parseInput(newChildInput, draft);
    const pinHash = await hashPin(crypto, family.household.pinSalt, pin);
    return addChild(family, { ...fields, id, pinHash }, now);
  }

  async function firstFamily(
    parent: NewPinDraft,
    child: ChildDraft,
    verseEnabled: boolean,
    now: Moment,
  ) {
    const { isLoaded, fault, family } = engine.state.getState();
    if (!isLoaded || fault || family) throw new Refusal('This device is already set up');
    const pinSalt = crypto.uuid();
    const parentPinHash = await hashPin(crypto, pinSalt, parseInput(newPinInput, parent).pin);
    const empty = newFamily({ parentPinHash, pinSalt, verseEnabled }, now);
    return withNewChild(empty, crypto.uuid(), child, now);
  }

  return {
    checkNewPin: (draft: NewPinDraft) => engine.run(() => parseInput(newPinInput, draft)),

    checkFirstChild: (parent: NewPinDraft, child: ChildDraft) =>
      engine.run((now) => firstFamily(parent, child, false, now)),

    /** The only save of onboarding, so one that is cut short leaves nothing behind. */
    finishOnboarding: (parent: NewPinDraft, child: ChildDraft, verseEnabled: boolean) =>
      engine.run(async (now) => {
        const family = await firstFamily(parent, child, verseEnabled, now);
        await saving(secrets.save(family.household.pinSalt));
        await engine.commit(null, family);
      }),

    /** An editor takes its id when it opens, so that saving twice cannot add two. */
    newId: () => crypto.uuid(),

    saveChild: (id: string, draft: ChildDraft) =>
      engine.change('parent', async (family, now) => {
        const child = findChild(family, id);
        if (!child) return withNewChild(family, id, draft, now);
        const { pin, ...fields } = parseInput(editedChildInput, draft);
        const pinHash = pin ? await hashPin(crypto, family.household.pinSalt, pin) : child.pinHash;
        return editChild(family, { ...fields, id, pinHash });
      }),

    deleteChild: (childId: string, typedName: string) =>
      engine.change('parent', (family) => deleteChild(family, childId, typedName)),
  };
}
