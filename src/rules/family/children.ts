import { assertPinFree } from '@/rules/access/pins';
import type { Context } from '@/rules/days/applyDayEvent';
import { fieldRefusal, Refusal } from '@/rules/input/refusal';
import { isolate, isSameName, spellsName } from '@/rules/input/text';
import type { Child, Family, Moment } from '@/types/family';

export const MOST_CHILDREN = 20;

export type Profile = Pick<Child, 'id' | 'name' | 'colour' | 'pinHash' | 'coinsPerDay'>;

export const findChild = (family: Family, childId: string): Child | undefined =>
  family.children.find((child) => child.id === childId);

export function childOf(family: Family, childId: string): Child {
  const child = findChild(family, childId);
  if (!child) throw new Refusal('That child has been deleted');
  return child;
}

export type ChildRule = (child: Child, now: Context) => Child;

/** Applies a rule to one child. The family keeps its identity if the child does. */
export function updateChild(family: Family, childId: string, rule: ChildRule, now: Moment): Family {
  const before = childOf(family, childId);
  const after = rule(before, { ...now, requireVerification: family.household.requireVerification });
  if (after === before) return family;
  return { ...family, children: family.children.map((one) => (one === before ? after : one)) };
}

/** Why no child can be added, if none can. */
export const childLimitProblem = ({ children }: Family): string | undefined =>
  children.length >= MOST_CHILDREN
    ? `The app holds up to ${MOST_CHILDREN} children. Delete one to add another`
    : undefined;

const looksLike = (a: Profile, b: Profile) => a.colour === b.colour && isSameName(a.name, b.name);

function assertDistinct(family: Family, profile: Profile): void {
  const self = findChild(family, profile.id);
  // A pair that is already stored can still have its PINs and coins edited.
  const keepsLook = self && looksLike(self, profile);
  if (!keepsLook && family.children.some((other) => looksLike(other, profile))) {
    throw fieldRefusal('name', 'Another child has this name and colour. Change one of them');
  }
  assertPinFree(family, profile.pinHash, profile.id);
}

export function addChild(family: Family, profile: Profile, now: Moment): Family {
  const problem = childLimitProblem(family);
  if (problem) throw new Refusal(problem);
  assertDistinct(family, profile);
  const child: Child = {
    ...profile,
    bestFloor: 0,
    addedOn: now.today,
    createdAt: now.instant,
    tasks: [],
    schedule: [],
    unseenDates: [],
    breaks: [],
    news: [],
    milestone: null,
    goal: null,
    lastSpentOn: null,
    lastAdjustment: null,
    history: {},
    coinBalance: 0,
    coinsWaiting: 0,
    justFinishedOn: null,
  };
  return { ...family, children: [...family.children, child] };
}

export function editChild(family: Family, profile: Profile, now: Moment): Family {
  assertDistinct(family, profile);
  return updateChild(family, profile.id, (child) => ({ ...child, ...profile }), now);
}

export function deleteChild(family: Family, childId: string, typedName: string): Family {
  const { name } = childOf(family, childId);
  if (!spellsName(typedName, name)) throw fieldRefusal('name', `Type ${isolate(name)} to confirm`);
  return { ...family, children: family.children.filter((child) => child.id !== childId) };
}
