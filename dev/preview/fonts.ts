const fontUrlsByPath = import.meta.glob<string>(
  '../../src/assets/fonts/*.{otf,ttf}',
  {
    eager: true,
    query: '?url',
    import: 'default',
  },
);

const DEVANAGARI_RANGE = 'U+0900-097F';

/** Registers each font under its file name, as the native projects do. */
export function registerFonts(): void {
  for (const [path, url] of Object.entries(fontUrlsByPath)) {
    const family = path.replace(/^.*\/|\.\w+$/g, '');
    document.fonts.add(new FontFace(family, `url(${url})`));
    if (family.startsWith('Poppins')) {
      // Stands in for a phone's fallback font, which a computer may lack.
      document.fonts.add(
        new FontFace(family.replace('Poppins', 'Metropolis'), `url(${url})`, {
          unicodeRange: DEVANAGARI_RANGE,
        }),
      );
    }
  }
}
