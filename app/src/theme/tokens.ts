import type { EventType } from '@wedding/contract/choices';

export const palette = {
  page: '#FAF4F2',
  surface: '#FFFFFF',
  sheet: '#F5EFE5',
  ink: '#3D2618',
  muted: '#7A5640',
  line: '#E9DECE',
  outline: '#D9C8B0',
  field: '#9A8069',
  sindoor: '#B82E2E',
  sindoorDeep: '#8A1D24',
  /** For icons and ornament: too pale for small text. */
  gulal: '#E8554E',
  gulalTint: '#FEF0EE',
  waveBack: '#FBEBE9',
  waveFront: '#FCDBD9',
  success: '#2E7D5B',
  successDeep: '#1F6347',
  successTint: '#E3F1EA',
  warning: '#8A5A12',
  warningTint: '#FBF0D5',
  marigold: '#EE8A1F',
  marigoldLight: '#F6B73C',
  leaf: '#5B8A4A',
  dawn: '#FFD9A8',
  dusk: '#FFC2B0',
  ivory: '#FFF8EC',
  gold: '#F3CE7A',
} as const;

export const eventTints: Record<EventType, { color: string; tint: string }> = {
  mehendi: { color: '#3F7A35', tint: '#E8F2E2' },
  haldi: { color: '#96690A', tint: '#FDF3CF' },
  sangeet: { color: '#7B3A8C', tint: '#F2E7F5' },
  ceremony: { color: palette.sindoor, tint: palette.gulalTint },
  reception: { color: '#1F6474', tint: '#E1F0F3' },
  other: { color: palette.muted, tint: palette.sheet },
};

export const radii = { card: 16, hero: 24, panel: 40 } as const;

export const shadows = {
  row: { boxShadow: '0 1px 4px rgba(61, 38, 24, 0.06)' },
  card: { boxShadow: '0 3px 10px rgba(61, 38, 24, 0.08)' },
  hero: { boxShadow: '0 8px 20px rgba(61, 38, 24, 0.18)' },
} as const;

export const fontNames = {
  serif: 'NotoSerif',
  couple: 'PlayfairBoldItalic',
  serifHindi: 'NotoSerifDevanagari',
  coupleHindi: 'NotoSerifDevanagariBold',
  icons: 'WeddingIcons',
} as const;
