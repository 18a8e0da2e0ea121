import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import type { Verdict } from '@/rules/streak/verdict';
import { colour, radius } from '@/theme/tokens';
import { Check, CheckCheck, Minus, Moon, Plus, TreePalm, X } from './icons';

interface VerdictMarkProps {
  verdict: Verdict;
  color: string;
  /** How much of a missed day was done, from 0 to 1. */
  effort?: number;
}

const ARC_RADIUS = 10;
const ARC_LENGTH = 2 * Math.PI * ARC_RADIUS;

function Arc({ share, color }: { share: number; color: string }) {
  return (
    <Svg width={26} height={26} style={styles.arc}>
      <Circle
        cx={13}
        cy={13}
        r={ARC_RADIUS}
        fill="none"
        stroke={color}
        strokeWidth={6}
        strokeDasharray={[share * ARC_LENGTH, ARC_LENGTH]}
      />
    </Svg>
  );
}

/** Each verdict has a shape of its own, so none depends on colour. */
export function VerdictMark({ verdict, color, effort = 0 }: VerdictMarkProps) {
  const outline = { borderWidth: 2, borderColor: color };
  switch (verdict) {
    case 'completed':
      return (
        <View style={[styles.mark, styles.done]}>
          <Check size={18} strokeWidth={3.5} color={colour.good} />
        </View>
      );
    case 'verified':
      return (
        <View style={[styles.mark, styles.verified]}>
          <CheckCheck size={20} strokeWidth={3} color={colour.white} />
        </View>
      );
    case 'counted':
      return (
        <View style={[styles.mark, styles.verified]}>
          <Plus size={20} strokeWidth={3} color={colour.white} />
        </View>
      );
    case 'off':
      return (
        <View style={styles.mark}>
          <TreePalm size={24} color={color} />
        </View>
      );
    case 'ahead':
      return <View style={styles.mark} />;
    case 'rejected':
      return (
        <View style={[styles.mark, outline, styles.square]}>
          <X size={18} color={color} />
        </View>
      );
    case 'missed':
      return (
        <View style={[styles.mark, outline]}>
          {effort > 0 ? <Arc share={effort} color={color} /> : <Minus size={18} color={color} />}
        </View>
      );
    case 'pending':
      return <View style={[styles.mark, outline, styles.dashed]} />;
    case 'rest':
      return (
        <View style={styles.mark}>
          <Moon size={22} color={color} />
        </View>
      );
    case 'beforeStart':
      return (
        <View style={styles.mark}>
          <View style={[styles.dot, { backgroundColor: color }]} />
        </View>
      );
  }
}

const styles = StyleSheet.create({
  mark: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  done: { borderWidth: 2, borderColor: colour.good, backgroundColor: colour.card },
  verified: { backgroundColor: colour.good },
  // From the top, clockwise.
  arc: { transform: [{ rotate: '-90deg' }] },
  square: { borderRadius: 6 },
  dashed: { borderStyle: 'dashed' },
  dot: { width: 6, height: 6, borderRadius: radius.full },
});
