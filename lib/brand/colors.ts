import type { Band } from '@lib/quake/magnitude';

export type ColorScheme = 'light' | 'dark';

export type Palette = {
  background: string;
  surface: string;
  /** Rows, and cards that float on the map. */
  raised: string;
  border: string;
  /** Outlines that identify a control, which need 3:1 contrast. */
  controlBorder: string;
  text: string;
  muted: string;
  brand: string;
  onBrand: string;
  /** The user's position, the watch circle and the selection. */
  location: string;
  onLocation: string;
  danger: string;
  scrim: string;
  band: Record<Band, string>;
  onBand: Record<Band, string>;
  map: { water: string; land: string; boundary: string; label: string };
};

const WHITE = '#FFFFFF';
const BLACK = '#09090B';

export const PALETTES: Record<ColorScheme, Palette> = {
  light: {
    background: WHITE,
    surface: '#F4F4F5',
    raised: WHITE,
    border: '#E4E4E7',
    controlBorder: '#71717A',
    text: '#18181B',
    muted: '#52525B',
    brand: '#9333EA',
    onBrand: WHITE,
    location: '#2563EB',
    onLocation: WHITE,
    danger: '#B91C1C',
    scrim: '#09090B80',
    band: {
      unknown: '#71717A',
      minor: '#15803D',
      light: '#9A8000',
      moderate: '#E05A00',
      strong: '#B91C1C',
      major: '#7E22CE',
    },
    onBand: {
      unknown: WHITE,
      minor: WHITE,
      light: BLACK,
      moderate: BLACK,
      strong: WHITE,
      major: WHITE,
    },
    map: { water: '#D5DEE7', land: '#FAFAFA', boundary: '#BFC3CB', label: '#52525B' },
  },
  dark: {
    background: BLACK,
    surface: '#18181B',
    raised: '#18181B',
    border: '#27272A',
    controlBorder: '#71717A',
    text: '#FAFAFA',
    muted: '#A1A1AA',
    brand: '#9333EA',
    onBrand: WHITE,
    location: '#60A5FA',
    onLocation: BLACK,
    danger: '#F87171',
    scrim: '#000000B3',
    band: {
      unknown: '#A1A1AA',
      minor: '#22C55E',
      light: '#FACC15',
      moderate: '#FB923C',
      strong: '#EF4444',
      major: '#C084FC',
    },
    onBand: {
      unknown: BLACK,
      minor: BLACK,
      light: BLACK,
      moderate: BLACK,
      strong: BLACK,
      major: BLACK,
    },
    map: { water: '#0F141C', land: '#27272A', boundary: '#45454D', label: '#A1A1AA' },
  },
};

export const TINT_OPACITY = 0.12;

/** `color` must have the form #RRGGBB. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return color + alpha.toString(16).padStart(2, '0');
}
