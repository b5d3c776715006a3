import { NotoSansThaiLooped_400Regular } from '@expo-google-fonts/noto-sans-thai-looped/400Regular';
import { NotoSansThaiLooped_600SemiBold } from '@expo-google-fonts/noto-sans-thai-looped/600SemiBold';
import { NotoSansThaiLooped_700Bold } from '@expo-google-fonts/noto-sans-thai-looped/700Bold';

export const fontAssets = {
  NotoSansThaiLooped_400Regular,
  NotoSansThaiLooped_600SemiBold,
  NotoSansThaiLooped_700Bold,
};

export const fontFamilies = {
  regular: 'NotoSansThaiLooped_400Regular',
  semibold: 'NotoSansThaiLooped_600SemiBold',
  bold: 'NotoSansThaiLooped_700Bold',
};

// Anything less clips stacked Thai vowels and tone marks.
const LINE_HEIGHT_RATIO = 1.6;

function createTextStyle(fontSize, fontFamily) {
  return { fontFamily, fontSize, lineHeight: Math.ceil(fontSize * LINE_HEIGHT_RATIO) };
}

export const typography = {
  // For digits alone, which have no marks to clip.
  numeral: { fontFamily: fontFamilies.bold, fontSize: 72, lineHeight: 96 },
  display: createTextStyle(36, fontFamilies.bold),
  title: createTextStyle(24, fontFamilies.bold),
  section: createTextStyle(18, fontFamilies.semibold),
  strong: createTextStyle(16, fontFamilies.semibold),
  body: createTextStyle(16, fontFamilies.regular),
  label: createTextStyle(14, fontFamilies.semibold),
  caption: createTextStyle(14, fontFamilies.regular),
  tab: createTextStyle(13, fontFamilies.semibold),
};
