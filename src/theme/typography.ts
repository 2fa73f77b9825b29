import type { Language } from '../services/api/schema';

const TYPE_SCALE = {
  title: { fontSize: 28, lineHeight: 34, weight: 'Bold' },
  subtitle: { fontSize: 22, lineHeight: 28, weight: 'Bold' },
  prompt: { fontSize: 20, lineHeight: 28, weight: 'SemiBold' },
  heading: { fontSize: 18, lineHeight: 24, weight: 'Bold' },
  reading: { fontSize: 16, lineHeight: 26, weight: 'Regular' },
  input: { fontSize: 16, lineHeight: 22, weight: 'Medium' },
  label: { fontSize: 15, lineHeight: 20, weight: 'SemiBold' },
  body: { fontSize: 15, lineHeight: 20, weight: 'Medium' },
  smallLabel: { fontSize: 13, lineHeight: 18, weight: 'SemiBold' },
  caption: { fontSize: 13, lineHeight: 18, weight: 'Medium' },
  badge: { fontSize: 12, lineHeight: 16, weight: 'SemiBold' },
};

/** Devanagari has marks above and below its letters, so its lines are taller. */
const FONTS_BY_LANGUAGE = {
  en: { family: 'Metropolis', lineHeightScale: 1 },
  hi: { family: 'Poppins', lineHeightScale: 1.2 },
};

export type TextVariant = keyof typeof TYPE_SCALE;

export interface FontStyle {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
}

export function getFontStyle(
  variant: TextVariant,
  language: Language,
): FontStyle {
  const { fontSize, lineHeight, weight } = TYPE_SCALE[variant];
  const { family, lineHeightScale } = FONTS_BY_LANGUAGE[language];
  return {
    fontFamily: `${family}-${weight}`,
    fontSize,
    lineHeight: Math.round(lineHeight * lineHeightScale),
  };
}
