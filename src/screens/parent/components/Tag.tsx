import { StyleSheet, View } from 'react-native';
import { Txt } from '@/components/Txt';
import { radius, space, tones, type Tone } from '@/theme/tokens';

export interface TagProps {
  label: string;
  tone: Tone;
}

export function Tag({ label, tone }: TagProps) {
  return (
    <View style={[styles.tag, { backgroundColor: tones[tone].ground }]}>
      <Txt kind="small" color={tones[tone].text}>
        {label}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs / 2,
    borderRadius: radius.sm,
  },
});
