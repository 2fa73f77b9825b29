const fontUrlsByPath = import.meta.glob<string>(
  '../../src/assets/fonts/*.{otf,ttf}',
  {
    eager: true,
    query: '?url',
    import: 'default',
  },
);

/** Registers each font under its file name, as the native projects do. */
export function registerFonts(): void {
  for (const [path, url] of Object.entries(fontUrlsByPath)) {
    document.fonts.add(
      new FontFace(path.replace(/^.*\/|\.\w+$/g, ''), `url(${url})`),
    );
  }
}
