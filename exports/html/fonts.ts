export const TEXT_FONT_FAMILY = 'Inter';
export const NUMBER_FONT_FAMILY = 'Barlow Condensed';

/** `name` is that of the app's font asset, and `packageName` that of the web font's package. */
export const DOCUMENT_FONTS = [
  { name: 'Inter_400Regular', family: TEXT_FONT_FAMILY, weight: 400, packageName: 'inter' },
  { name: 'Inter_600SemiBold', family: TEXT_FONT_FAMILY, weight: 600, packageName: 'inter' },
  { name: 'Inter_800ExtraBold', family: TEXT_FONT_FAMILY, weight: 800, packageName: 'inter' },
  {
    name: 'BarlowCondensed_700Bold',
    family: NUMBER_FONT_FAMILY,
    weight: 700,
    packageName: 'barlow-condensed',
  },
] as const;

export type DocumentFontName = (typeof DOCUMENT_FONTS)[number]['name'];

/** Inlines the fonts into htmlText. The web view that prints it cannot load the app's files. */
export async function embedFonts(
  htmlText: string,
  readFontBase64: (name: DocumentFontName) => Promise<string>,
): Promise<string> {
  const rules = await Promise.all(
    DOCUMENT_FONTS.map(async ({ name, family, weight }) => {
      const source = `url(data:font/ttf;base64,${await readFontBase64(name)})`;
      return `@font-face{font-family:'${family}';font-weight:${weight};src:${source}}`;
    }),
  );
  return htmlText.replace('</head>', () => `<style>${rules.join('')}</style></head>`);
}
