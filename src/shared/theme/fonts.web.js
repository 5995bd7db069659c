import latinExtended from '@fontsource-variable/inter/files/inter-latin-ext-wght-normal.woff2';
import latin from '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2';

const SUBSETS = [
  [latinExtended, 'U+0100-024F'],
  [latin, 'U+0000-00FF, U+0131, U+0152-0153, U+2000-206F, U+2212'],
];

export const face = (weight) => ({ fontFamily: 'Inter, system-ui, sans-serif', fontWeight: String(weight) });

// The browser fetches a subset when text needs it, and nothing waits for that.
export async function loadFonts() {
  for (const [address, unicodeRange] of SUBSETS) {
    document.fonts.add(
      new FontFace('Inter', `url("${address}")`, { weight: '100 900', display: 'swap', unicodeRange }),
    );
  }
}
