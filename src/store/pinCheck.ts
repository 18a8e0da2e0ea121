import { childOf } from '@/rules/family/children';
import { afterWrongPin, lockSecondsLeft, NO_ATTEMPTS, PARENT } from '@/rules/access/pins';
import { fieldRefusal } from '@/rules/input/refusal';
import type { Crypto } from '@/services/types';
import type { Family } from '@/types/family';
import type { Engine } from './engine';

export const hashPin = (crypto: Crypto, salt: string, pin: string): Promise<string> =>
  crypto.sha256(`${salt}:${pin}`);

/** Every PIN prompt comes through here, so all prompts for one owner share one lock. */
export async function checkPin(engine: Engine, family: Family, owner: string, pin: string) {
  const { state, services } = engine;
  const attempt = state.getState().attempts[owner] ?? NO_ATTEMPTS;
  if (lockSecondsLeft(attempt, services.clock.nowMs()) > 0) {
    throw fieldRefusal('currentPin', 'Too many tries');
  }
  const { parentPinHash, pinSalt } = family.household;
  const expected = owner === PARENT ? parentPinHash : childOf(family, owner).pinHash;
  const isRight = (await hashPin(services.crypto, pinSalt, pin)) === expected;
  const next = isRight ? NO_ATTEMPTS : afterWrongPin(attempt, services.clock.nowMs());
  state.setState(({ attempts }) => ({ attempts: { ...attempts, [owner]: next } }));
  if (!isRight) throw fieldRefusal('currentPin', 'Try again');
}
