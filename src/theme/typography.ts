import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { Platform, type TextStyle } from 'react-native';

export const FONT_FILES = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
};

/** Each weight is its own family, because Android does not pick a loaded font by `fontWeight`. */
export const fonts = {
  400: 'Inter_400Regular',
  500: 'Inter_500Medium',
  600: 'Inter_600SemiBold',
  700: 'Inter_700Bold',
  800: 'Inter_800ExtraBold',
} as const satisfies Record<number, keyof typeof FONT_FILES>;

/** The highest multiple of a font size that the system's text size setting can reach. */
export const MAX_FONT_SCALE = 1.6;

function face(fontSize: number, weight: keyof typeof fonts): TextStyle {
  const large = fontSize >= 22;
  return {
    fontSize,
    fontFamily: fonts[weight],
    // A browser needs it to choose the fallback font of characters that Inter lacks, such as Chinese.
    ...(Platform.OS === 'web' && { fontWeight: weight }),
    lineHeight: Math.round(fontSize * (large ? 1.2 : 1.35)),
    letterSpacing: large ? -fontSize / 50 : 0,
  };
}

export const typeScale = {
  clock: face(40, 800),
  brand: face(34, 800),
  greeting: face(28, 800),
  title: face(26, 700),
  figure: face(26, 800),
  headline: face(22, 800),
  sheetTitle: face(20, 700),
  stat: face(18, 700),
  button: face(17, 700),
  input: face(16, 400),
  strong: face(15, 600),
  body: face(15, 400),
  link: face(13, 700),
  section: face(13, 600),
  status: face(13, 500),
  detail: face(13, 400),
  label: { ...face(12, 700), textTransform: 'uppercase', letterSpacing: 0.5 },
  chip: face(12, 600),
  caption: face(12, 400),
  tiny: face(11, 600),
} satisfies Record<string, TextStyle>;

export type TypeName = keyof typeof typeScale;
