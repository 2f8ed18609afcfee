import {AtkinsonHyperlegible_400Regular} from '@expo-google-fonts/atkinson-hyperlegible/400Regular';
import {AtkinsonHyperlegible_400Regular_Italic} from '@expo-google-fonts/atkinson-hyperlegible/400Regular_Italic';
import {Inter_400Regular} from '@expo-google-fonts/inter/400Regular';
import {Inter_400Regular_Italic} from '@expo-google-fonts/inter/400Regular_Italic';
import {Inter_500Medium} from '@expo-google-fonts/inter/500Medium';
import {Inter_600SemiBold} from '@expo-google-fonts/inter/600SemiBold';
import {Inter_700Bold} from '@expo-google-fonts/inter/700Bold';
import {Inter_800ExtraBold} from '@expo-google-fonts/inter/800ExtraBold';
import {Lora_400Regular} from '@expo-google-fonts/lora/400Regular';
import {Lora_400Regular_Italic} from '@expo-google-fonts/lora/400Regular_Italic';
import Ionicons from '@expo/vector-icons/Ionicons';

import {FONTS} from '@/styles/typography';

export const FONT_SOURCES = {
  ...Ionicons.font,
  [FONTS.regular]: Inter_400Regular,
  [FONTS.regularItalic]: Inter_400Regular_Italic,
  [FONTS.medium]: Inter_500Medium,
  [FONTS.semibold]: Inter_600SemiBold,
  [FONTS.bold]: Inter_700Bold,
  [FONTS.extrabold]: Inter_800ExtraBold,
  [FONTS.serif]: Lora_400Regular,
  [FONTS.serifItalic]: Lora_400Regular_Italic,
  [FONTS.hyperlegible]: AtkinsonHyperlegible_400Regular,
  [FONTS.hyperlegibleItalic]: AtkinsonHyperlegible_400Regular_Italic,
};
