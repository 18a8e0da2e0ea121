import { StyleSheet, View } from 'react-native';
import type { Verdict } from '@/rules/streak/verdict';
import { colour, radius } from '@/theme/tokens';
import { Check, CheckCheck, Minus, Moon, TreePalm, X } from './icons';

interface VerdictMarkProps {
  verdict: Verdict;
  color: string;
}

/** Each verdict has a shape of its own, so none depends on colour. */
export function VerdictMark({ verdict, color }: VerdictMarkProps) {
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
          <Minus size={18} color={color} />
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
  square: { borderRadius: 6 },
  dashed: { borderStyle: 'dashed' },
  dot: { width: 6, height: 6, borderRadius: radius.full },
});
