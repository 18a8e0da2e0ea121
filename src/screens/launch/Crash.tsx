import type { FallbackProps } from 'react-error-boundary';
import { Button } from '@/components/Button';
import { TriangleAlert } from '@/components/icons';
import { Intro } from '@/components/Intro';
import { Screen } from '@/components/Screen';

export function Crash({ resetErrorBoundary }: FallbackProps) {
  return (
    <Screen footer={<Button label="Back to Home" onPress={() => resetErrorBoundary()} />}>
      <Intro
        icon={TriangleAlert}
        title="Something went wrong"
        text="Your ticks, coins and streaks are saved."
      />
    </Screen>
  );
}
