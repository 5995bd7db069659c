import latinExtended from '@fontsource-variable/inter/files/inter-latin-ext-wght-normal.woff2';
import latin from '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2';

export const face = (weight) => ({ fontFamily: 'Inter, system-ui, sans-serif', fontWeight: String(weight) });

function addSubset(address, unicodeRange) {
  const font = new FontFace('Inter', `url("${address}")`, { weight: '100 900', display: 'swap', unicodeRange });
  document.fonts.add(font);
  return font;
}

// Nothing waits for a font. The browser fetches the rarer letters when text needs them.
export async function loadFonts() {
  addSubset(latinExtended, 'U+0100-024F');
  addSubset(latin, 'U+0000-00FF, U+0131, U+0152-0153, U+2000-206F, U+2212')
    .load()
    .catch(() => {});
}
