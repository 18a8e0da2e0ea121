import { StyleSheet, View } from 'react-native';
import { RoundButton } from '@/components/Button';
import { ArrowLeft } from '@/components/icons';
import { Row } from '@/components/Row';
import { useBackButton } from '@/hooks/useBackButton';
import { colour, radius, size, space } from '@/theme/tokens';

const STEPS = [1, 2, 3, 4];

interface StepBarProps {
  step: number;
  onBack?: () => void;
}

export function StepBar({ step, onBack }: StepBarProps) {
  useBackButton(onBack);
  return (
    <Row style={styles.row}>
      {onBack && <RoundButton label="Back" icon={ArrowLeft} onPress={onBack} />}
      <View accessible role="img" aria-label={`Step ${step} of ${STEPS.length}`} style={styles.bar}>
        {STEPS.map((number) => (
          <View key={number} style={[styles.segment, number <= step && styles.reached]} />
        ))}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: size.control },
  bar: { flex: 1, flexDirection: 'row', gap: space.sm },
  segment: { flex: 1, height: 6, borderRadius: radius.full, backgroundColor: colour.hairline },
  reached: { backgroundColor: colour.accent },
});
