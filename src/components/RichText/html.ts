import { useMemo } from 'react';
import type { HtmlStyle } from 'react-native-enriched-html';

import { spacing, useTheme } from '../../theme';

/** The native views read a string as HTML only inside this element, which the server strips. */
export function wrapInHtmlElement(html: string): string {
  return html === '' || html.startsWith('<html>')
    ? html
    : `<html>${html}</html>`;
}

/** Splits `html` before each heading that follows a paragraph or a list. */
export function splitIntoSections(html: string): string[] {
  return html
    .replace(/<\/?html>/g, '')
    .split(/(?<=<\/(?:p|ul|ol)>)\s*(?=<h[1-3]>)/);
}

export function useHtmlStyle(): HtmlStyle {
  const { colors, tones } = useTheme();
  return useMemo(
    () => ({
      h1: { fontSize: 22, bold: true },
      h2: { fontSize: 19, bold: true },
      h3: { fontSize: 17, bold: true },
      a: { color: tones.indigo.foreground },
      blockquote: { borderColor: colors.accent, color: colors.text },
      ul: {
        bulletColor: colors.text,
        bulletSize: 5,
        marginLeft: spacing.sm,
        gapWidth: spacing.md,
      },
      ol: {
        markerColor: colors.text,
        marginLeft: spacing.sm,
        gapWidth: spacing.sm,
      },
    }),
    [colors, tones],
  );
}
