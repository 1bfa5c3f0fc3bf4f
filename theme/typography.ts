import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { Figtree_800ExtraBold } from '@expo-google-fonts/figtree/800ExtraBold';
import type { TextStyle } from 'react-native';

export const FONT_ASSETS = { Figtree_400Regular, Figtree_600SemiBold, Figtree_700Bold, Figtree_800ExtraBold };

interface TextVariantStyle extends TextStyle {
  fontFamily: keyof typeof FONT_ASSETS;
  fontSize: number;
  lineHeight: number;
  /** Large text grows less than small text, as in the system's own type scale. */
  maxScale: number;
}

const TEXT_VARIANTS = {
  reading: { fontFamily: 'Figtree_800ExtraBold', fontSize: 52, lineHeight: 60, letterSpacing: -1.5, maxScale: 1.15 },
  title: { fontFamily: 'Figtree_700Bold', fontSize: 28, lineHeight: 34, letterSpacing: -0.4, maxScale: 1.35 },
  headline: { fontFamily: 'Figtree_600SemiBold', fontSize: 23, lineHeight: 29, letterSpacing: -0.2, maxScale: 1.5 },
  value: { fontFamily: 'Figtree_700Bold', fontSize: 19, lineHeight: 24, maxScale: 1.7 },
  row: { fontFamily: 'Figtree_600SemiBold', fontSize: 16, lineHeight: 21, maxScale: 2 },
  body: { fontFamily: 'Figtree_400Regular', fontSize: 15, lineHeight: 21, maxScale: 2 },
  caption: { fontFamily: 'Figtree_400Regular', fontSize: 13, lineHeight: 18, maxScale: 2 },
  strongCaption: { fontFamily: 'Figtree_600SemiBold', fontSize: 13, lineHeight: 18, maxScale: 2 },
  sectionLabel: {
    fontFamily: 'Figtree_700Bold',
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
    maxScale: 2,
  },
  axisLabel: { fontFamily: 'Figtree_600SemiBold', fontSize: 11, lineHeight: 14, maxScale: 1.25 },
} satisfies Record<string, TextVariantStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export function buildTextStyle(variant: TextVariant, fontScale: number): TextStyle {
  const { maxScale, fontSize, lineHeight, ...style } = TEXT_VARIANTS[variant];
  const scale = Math.min(fontScale, maxScale);
  return { ...style, fontSize: fontSize * scale, lineHeight: lineHeight * scale, fontVariant: ['tabular-nums'] };
}
