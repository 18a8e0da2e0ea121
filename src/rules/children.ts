import type { Child, Family, Moment } from '@/types/family';
import { childOf, patchChild } from './lookup';
import { assertPinFree } from './pins';
import { fieldRefusal, Refusal } from './refusal';
import { isSameName } from './text';

const MOST_CHILDREN = 20;

export type Profile = Pick<Child, 'id' | 'name' | 'theme' | 'pinHash' | 'coinsPerDay'>;

export function addChild(family: Family, profile: Profile, now: Moment): Family {
  if (family.children.length >= MOST_CHILDREN) {
    throw new Refusal(`The app holds up to ${MOST_CHILDREN} children. Delete one to add another`);
  }
  assertPinFree(family, profile.pinHash, profile.id);
  const child: Child = {
    ...profile,
    coinBalance: 0,
    bestStreak: 0,
    addedOn: now.today,
    schedule: [],
    createdAt: now.instant,
  };
  return {
    ...family,
    children: [...family.children, child],
    histories: { ...family.histories, [child.id]: {} },
  };
}

export function editChild(family: Family, profile: Profile): Family {
  assertPinFree(family, profile.pinHash, profile.id);
  return patchChild(family, profile.id, profile);
}

export function deleteChild(family: Family, childId: string, typedName: string): Family {
  const { name } = childOf(family, childId);
  if (!isSameName(typedName, name)) throw fieldRefusal('name', `Type ${name} to confirm`);
  const { [childId]: _deleted, ...histories } = family.histories;
  return {
    ...family,
    children: family.children.filter((child) => child.id !== childId),
    tasks: family.tasks.filter((task) => task.childId !== childId),
    histories,
  };
}
