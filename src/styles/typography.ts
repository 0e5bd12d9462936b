import type { TextStyle } from 'react-native';

export const typography = {
  display: { fontSize: 60, lineHeight: 66, fontWeight: '500', letterSpacing: -1 },
  headline: { fontSize: 30, lineHeight: 36, fontWeight: '700', letterSpacing: -0.3 },
  title: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '500' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '500' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  detail: { fontSize: 14, lineHeight: 19, fontWeight: '400' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
  label: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '600',
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** How far the system's text size may enlarge a variant. Text that is large already grows less. */
export function maxScaleOf(variant: TextVariant): number {
  const { fontSize } = typography[variant];
  if (fontSize >= 40) return 1;
  return fontSize >= 20 ? 1.3 : 2;
}
