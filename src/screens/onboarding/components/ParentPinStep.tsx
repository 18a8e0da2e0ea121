import { useState } from 'react';
import { Emblem } from '@/components/Emblem';
import { KeyRound } from '@/components/icons';
import { PinPad } from '@/components/PinPad';
import { newPinInput, parseInput, type NewPinDraft } from '@/rules/input/inputs';
import { attempt, type Outcome } from '@/rules/input/refusal';

export function ParentPinStep({ onDone }: { onDone: (draft: NewPinDraft) => void }) {
  const [first, setFirst] = useState<string | null>(null);

  async function enter(pin: string): Promise<Outcome> {
    if (first === null) {
      setFirst(pin);
      return { ok: true, value: pin };
    }
    // After a mismatch, either entry may be the wrong one, so both are asked for again.
    setFirst(null);
    const outcome = attempt(() => parseInput(newPinInput, { pin: first, repeatedPin: pin }));
    if (outcome.ok) onDone(outcome.value);
    return outcome;
  }

  return (
    <PinPad
      emblem={<Emblem icon={KeyRound} />}
      onEnter={enter}
      isRepeated={first === null}
      prompt={first === null ? 'Create a parent PIN' : 'Enter it again'}
      hint="Remember it: it can't be recovered."
    />
  );
}
