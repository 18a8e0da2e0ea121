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
}

const dark = { onSolid: colour.white, badge: 'rgba(0, 0, 0, 0.2)' };
const light = { onSolid: colour.ink, badge: 'rgba(255, 255, 255, 0.45)' };

export const palettes: Record<ChildColour, Palette> = {
  red: { label: 'Red', solid: '#DC2626', tint: '#FEE2E2', deep: '#991B1B', ...dark },
  orange: { label: 'Orange', solid: '#FB923C', tint: '#FFEDD5', deep: '#9A3412', ...light },
  yellow: { label: 'Yellow', solid: '#FACC15', tint: '#FEF9C3', deep: '#854D0E', ...light },
  green: { label: 'Green', solid: '#15803D', tint: '#DCFCE7', deep: '#166534', ...dark },
  teal: { label: 'Teal', solid: '#0B7F82', tint: '#CCFBF1', deep: '#115E59', ...dark },
  blue: { label: 'Blue', solid: '#2563EB', tint: '#DBEAFE', deep: '#1E40AF', ...dark },
  purple: { label: 'Purple', solid: '#7C3AED', tint: '#EDE9FE', deep: '#5B21B6', ...dark },
  pink: { label: 'Pink', solid: '#DB2777', tint: '#FCE7F3', deep: '#9D174D', ...dark },
};
