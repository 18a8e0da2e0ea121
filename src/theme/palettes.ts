import type { ChildColour } from '@/types/family';
import { colour } from './tokens';

export interface Palette {
  label: string;
  solid: string;
  /** Text on `solid`. */
  onSolid: string;
  /** A translucent badge on `solid`. It moves away from `onSolid`, so contrast only rises. */
  badge: string;
  tint: string;
  /** Text and outlines on white or on `tint`. */
  deep: string;
  /** Behind a task's emoji, dark enough for a white one. */
  picture: string;
}

type Lettering = Pick<Palette, 'onSolid' | 'badge'>;
const dark: Lettering = { onSolid: colour.white, badge: 'rgba(0, 0, 0, 0.2)' };
const light: Lettering = { onSolid: colour.ink, badge: 'rgba(255, 255, 255, 0.45)' };

const palette = (
  label: string,
  solid: string,
  tint: string,
  deep: string,
  text = dark,
): Palette => ({
  label,
  solid,
  tint,
  deep,
  picture: text === dark ? solid : deep,
  ...text,
});

export const palettes: Record<ChildColour, Palette> = {
  red: palette('Red', '#DC2626', '#FEE2E2', '#991B1B'),
  orange: palette('Orange', '#FB923C', '#FFEDD5', '#9A3412', light),
  yellow: palette('Yellow', '#FACC15', '#FEF9C3', '#854D0E', light),
  green: palette('Green', '#15803D', '#DCFCE7', '#166534'),
  teal: palette('Teal', '#0B7F82', '#CCFBF1', '#115E59'),
  blue: palette('Blue', '#2563EB', '#DBEAFE', '#1E40AF'),
  purple: palette('Purple', '#7C3AED', '#EDE9FE', '#5B21B6'),
  pink: palette('Pink', '#DB2777', '#FCE7F3', '#9D174D'),
};
