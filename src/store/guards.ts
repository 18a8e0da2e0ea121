import { PARENT } from '@/rules/access/pins';
import {
  type CurrentPinDraft,
  currentPinInput,
  eraseAllInput,
  eraseInput,
  parseInput,
  type EraseAllDraft,
} from '@/rules/input/inputs';
import { Refusal } from '@/rules/input/refusal';
import type { Family } from '@/types/family';
import type { Engine } from './engine';
import { checkPin } from './pinCheck';
import { knownFamily, mustRetry } from './state';
import { isBeyondRepair } from './storage/opening';

export function requireKnownFamily({ state }: Engine): Family {
  const family = knownFamily(state.getState());
  if (!family) throw new Refusal('Finish setting up first');
  return family;
}

export const checkParentPin = (engine: Engine, family: Family, draft: CurrentPinDraft) =>
  checkPin(engine, family, PARENT, parseInput(currentPinInput, draft).currentPin);

export function assertRetried({ state }: Engine): void {
  if (mustRetry(state.getState())) throw new Refusal('Tap Retry first');
}

/** While the spare copy can mend a fault, or may yet, nothing else may be done about it. */
export function assertNoRescue(engine: Engine): void {
  if (engine.state.getState().rescue) throw new Refusal('Use the spare copy first');
  assertRetried(engine);
}

/** What stands before anything that drops this device's data: erasing and restoring alike. */
export async function checkEraseGuard(engine: Engine, draft: EraseAllDraft): Promise<void> {
  assertNoRescue(engine);
  const current = engine.state.getState();
  const family = knownFamily(current);
  if (family) return checkPin(engine, family, PARENT, parseInput(eraseAllInput, draft).currentPin);
  if (isBeyondRepair(current.fault)) parseInput(eraseInput, draft);
  else if (current.fault || !current.isLoaded) throw new Refusal('The data has not opened yet');
}
