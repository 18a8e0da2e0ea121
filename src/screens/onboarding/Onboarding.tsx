import { useState } from 'react';
import { Button } from '@/components/Button';
import { BookOpen, ListChecks } from '@/components/icons';
import { Intro } from '@/components/Intro';
import { BLANK_PROFILE, ProfileFields } from '@/components/ProfileFields';
import { Screen } from '@/components/Screen';
import { useActions } from '@/hooks/useAppStore';
import { useForm, useProblem } from '@/hooks/useForm';
import { checkFirstChild } from '@/rules/input/inputs';
import { attempt } from '@/rules/input/refusal';
import { ParentPinStep } from './components/ParentPinStep';
import { StepBar } from './components/StepBar';

export function Onboarding() {
  const { finishOnboarding, openBackup } = useActions();
  const [step, setStep] = useState<'welcome' | 'pin' | 'child' | 'verse'>('welcome');
  const [parent, setParent] = useState({ pin: '', repeatedPin: '' });
  const child = useForm(BLANK_PROFILE);
  const problem = useProblem(child);

  const checkChild = () =>
    child.submit(
      async (draft) => attempt(() => checkFirstChild(parent, draft)),
      () => setStep('verse'),
    );
  const finish = (verseEnabled: boolean) =>
    child.submit((draft) => finishOnboarding(parent, draft, verseEnabled));

  switch (step) {
    case 'welcome':
      return (
        <Screen
          header={<StepBar step={1} />}
          footer={
            <>
              <Button label="Restore from a backup" look="secondary" onPress={openBackup} />
              <Button label="Get started" onPress={() => setStep('pin')} />
            </>
          }
        >
          <Intro
            icon={ListChecks}
            title="Welcome to Children's Habit Tracker"
            text="Children tick off their morning and evening routine, earn coins and keep a streak. Everything stays on this device. A parent sets it up in a minute."
          />
        </Screen>
      );
    case 'pin':
      return (
        <Screen header={<StepBar step={2} onBack={() => setStep('welcome')} />}>
          <ParentPinStep
            onDone={(draft) => {
              setParent(draft);
              setStep('child');
            }}
          />
        </Screen>
      );
    case 'child':
      return (
        <Screen
          header={<StepBar step={3} onBack={() => setStep('pin')} />}

          footer={<Button label="Next" onPress={checkChild} />}
        >
          <Intro title="Add your first child" text="You can add more later." />
          <ProfileFields form={child} />
        </Screen>
      );
    case 'verse':
      return (
        <Screen
          header={<StepBar step={4} onBack={() => setStep('child')} />}
          problem={problem}
          footer={
            <>
              <Button label="Show a daily verse" onPress={() => finish(true)} />
              <Button label="No verse" look="secondary" onPress={() => finish(false)} />
            </>
          }
        >
          <Intro
            icon={BookOpen}
            title="A verse for each day?"
            text="Home can show one short Bible verse a day. You can change this in Settings."
          />
        </Screen>
      );
  }
}
