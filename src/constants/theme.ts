const light = {
  page: '#FFFFFF',
  wash: '#FDE8E8',
  card: '#FFFFFF',
  fill: '#F3F4F6',
  hairline: '#E5E7EB',
  inputBorder: '#858D9A',
  scrim: '#00000088',
  text: '#111827',
  muted: '#565E6C',
  solid: '#DB1F26',
  onSolid: '#FFFFFF',
  accent: '#C4161D',
  accentTint: '#FDE8E8',
  good: '#166534',
  goodTint: '#DCFCE7',
  info: '#1D4ED8',
  infoTint: '#DBEAFE',
  caution: '#92400E',
  cautionTint: '#FEF3C7',
  remote: '#6B21A8',
  remoteTint: '#F3E8FF',
  grants: '#1E9E53',
};

export type Palette = typeof light;

const dark: Palette = {
  page: '#111114',
  wash: '#2B1416',
  card: '#1C1C21',
  fill: '#2A2A31',
  hairline: '#33333B',
  inputBorder: '#747A86',
  scrim: '#000000AA',
  text: '#F5F5F7',
  muted: '#A9AFBA',
  solid: '#DB1F26',
  onSolid: '#FFFFFF',
  accent: '#FF8A8E',
  accentTint: '#3A1B1E',
  good: '#86EFAC',
  goodTint: '#12301F',
  info: '#A5C4FF',
  infoTint: '#16264A',
  caution: '#FCD34D',
  cautionTint: '#3A2A0B',
  remote: '#DDB8FF',
  remoteTint: '#2F1A47',
  grants: '#1E9E53',
};

export const PALETTES = { light, dark };

/** Each tone is a text colour, and this is the tint it sits on. */
export const TINTS = {
  muted: 'fill',
  accent: 'accentTint',
  good: 'goodTint',
  info: 'infoTint',
  caution: 'cautionTint',
  remote: 'remoteTint',
} as const;

export type Tone = keyof typeof TINTS;
export type Ink = Tone | 'text' | 'onSolid';

export const SPACE = { none: 0, hair: 2, xs: 4, sm: 8, md: 12, card: 16, page: 20, xl: 32 };
export const RADIUS = { badge: 8, control: 14, search: 16, card: 20, pill: 24 };
export const SHADOW = { card: '0 2px 8px #0000000D', upward: '0 -3px 8px #00000014' };
export const TOUCH_TARGET = 44;
export const READABLE_WIDTH = 680;
