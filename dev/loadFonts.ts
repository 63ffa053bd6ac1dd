import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf?url';

const FONT_URLS = {
  ...import.meta.glob<string>('../src/assets/fonts/*.ttf', {
    eager: true,
    import: 'default',
    query: '?url',
  }),
  'MaterialDesignIcons.ttf': iconFontUrl,
};

/** Registers each font under its file name, which is its PostScript name. */
export async function loadFonts(): Promise<void> {
  await Promise.all(
    Object.entries(FONT_URLS).map(async ([filePath, url]) => {
      const family = filePath.replace(/^.*\/|\.ttf$/g, '');
      document.fonts.add(await new FontFace(family, `url("${url}")`).load());
    }),
  );
}
