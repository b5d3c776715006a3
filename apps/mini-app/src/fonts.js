import { BUNDLED_FONT_SOURCES } from '@tamnat/mobile/src/App';

/** The URL of each font family's subset, which scripts/subsetFonts.js writes. */
export const subsetFontSources = Object.fromEntries(
  Object.keys(BUNDLED_FONT_SOURCES).map((family) => [family, `/fonts/${family}.woff2`]),
);
