import { changeParentPin, patchHousehold } from '@/rules/family/household';
import { parseInput, pinChangeInput, type PinChangeDraft } from '@/rules/input/inputs';
import { PARENT } from '@/rules/access/pins';
import type { Engine } from '@/store/engine';
import { checkPin, hashPin } from '@/store/pinCheck';

export function settingsActions(engine: Engine) {
  const { crypto } = engine.services;
  return {
    setSwitch: (name: 'verseEnabled' | 'requireVerification', isOn: boolean) =>
      engine.change('parent', (family) => patchHousehold(family, { [name]: isOn })),

    changeParentPin: (draft: PinChangeDraft) =>
      engine.change('parent', async (family) => {
        const { currentPin, pin } = parseInput(pinChangeInput, draft);
        await checkPin(engine, family, PARENT, currentPin);
        return changeParentPin(family, await hashPin(crypto, family.household.pinSalt, pin));
      }),
  };
}
