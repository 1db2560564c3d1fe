export const colors = {
  page: '#f1f5f9',
  card: '#ffffff',
  line: '#e2e8f0',
  outline: '#64748b',
  text: '#0f172a',
  secondary: '#475569',
  inverse: '#ffffff',
  inverseSecondary: '#cbd5e1',
  brand: '#2563eb',
  brandDark: '#1e3a8a',
  brandTint: '#eff6ff',
  brandLine: '#bfdbfe',
  success: '#047857',
  successTint: '#ecfdf5',
  successLine: '#a7f3d0',
  warning: '#b45309',
  warningDark: '#78350f',
  warningTint: '#fffbeb',
  warningLine: '#fde68a',
  danger: '#b91c1c',
  dangerTint: '#fef2f2',
  dangerLine: '#fecaca',
  backdrop: 'rgba(15, 23, 42, 0.5)',
} as const;

export type ColorName = keyof typeof colors;
export type Tone = 'brand' | 'success' | 'warning' | 'danger' | 'neutral';

export const tones: Record<Tone, Record<'accent' | 'text' | 'tint' | 'line', ColorName>> = {
  brand: { accent: 'brand', text: 'brandDark', tint: 'brandTint', line: 'brandLine' },
  success: { accent: 'success', text: 'success', tint: 'successTint', line: 'successLine' },
  warning: { accent: 'warning', text: 'warningDark', tint: 'warningTint', line: 'warningLine' },
  danger: { accent: 'danger', text: 'danger', tint: 'dangerTint', line: 'dangerLine' },
  neutral: { accent: 'secondary', text: 'secondary', tint: 'page', line: 'line' },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;
export const radii = { chip: 10, input: 12, card: 16, sheet: 24, pill: 999 } as const;
export const sizes = { touchTarget: 48, button: 56, tabBar: 58, maxContentWidth: 480 } as const;

export const fonts = { regular: 'Pretendard-Regular', semibold: 'Pretendard-SemiBold' } as const;
export const fontSizes = { caption: 14, body: 17, section: 18, title: 22, amount: 30 } as const;
export const LINE_HEIGHT_RATIO = 1.5;

/** The in-app text sizes. They multiply the system's font scale. */
export const TEXT_SIZES = ['normal', 'large', 'larger', 'largest'] as const;
export type TextSize = (typeof TEXT_SIZES)[number];
export const textScales: Record<TextSize, number> = { normal: 1, large: 1.25, larger: 1.5, largest: 2 };
