const shared = {
  gradient: ['#0B4D64', '#002873'] as const,
  /** Text and icons on the gradient and on a brand fill. */
  onBrand: '#FFFFFF',
  onBrandSecondary: '#CFDDE8',
  onBrandVeil: 'rgba(255, 255, 255, 0.14)',
  onWhite: '#0B4D64',
  accent: '#F59E0B',
  onAccent: '#0F172A',
  onPaper: '#111111',
  onPaperSecondary: '#4B5563',
  dangerFill: '#B91C1C',
};

const light = {
  ...shared,
  brand: '#0B4D64',
  brandFill: '#0B4D64',
  page: '#F8FAFC',
  card: '#FFFFFF',
  paper: '#FFFFFF',
  input: '#F1F5F9',
  chosenSegment: '#FFFFFF',
  switchOff: '#8894A7',
  hairline: '#E2E8F0',
  text: '#0F172A',
  secondary: '#5B6B82',
  toast: '#0F172A',
  tones: {
    brand: { text: '#0B4D64', background: '#E3EEF2' },
    neutral: { text: '#5B6B82', background: '#F1F5F9' },
    red: { text: '#B91C1C', background: '#FEE2E2' },
    amber: { text: '#B45309', background: '#FEF3C7' },
    green: { text: '#047857', background: '#D1FAE5' },
    blue: { text: '#1D4ED8', background: '#DBEAFE' },
    violet: { text: '#6D28D9', background: '#EDE9FE' },
  },
};

export type Palette = typeof light;
export type Tone = keyof Palette['tones'];

const dark: Palette = {
  ...shared,
  brand: '#6CC4E0',
  brandFill: '#0E6B8C',
  page: '#0F0F1A',
  card: '#1E1E2E',
  paper: '#E4E4E7',
  input: '#2A2A3C',
  chosenSegment: '#424257',
  switchOff: '#55556B',
  hairline: '#3A3A4C',
  text: '#E2E8F0',
  secondary: '#A0AEC0',
  toast: '#3A3A4C',
  tones: {
    brand: { text: '#6CC4E0', background: '#17323F' },
    neutral: { text: '#A0AEC0', background: '#2A2A3C' },
    red: { text: '#FCA5A5', background: '#4A1D24' },
    amber: { text: '#FCD34D', background: '#453413' },
    green: { text: '#6EE7B7', background: '#123B31' },
    blue: { text: '#93C5FD', background: '#1B2D52' },
    violet: { text: '#C4B5FD', background: '#32275A' },
  },
};

export const palettes = { light, dark };

/** A colour for text or an icon. */
export type Ink = Tone | 'text' | 'secondary' | 'onBrand' | 'onBrandSecondary' | 'onWhite' | 'onAccent';

export function inkColor(palette: Palette, ink: Ink): string {
  return isTone(ink) ? palette.tones[ink].text : palette[ink];
}

function isTone(ink: Ink): ink is Tone {
  return ink in light.tones;
}
