import Feather from '@expo/vector-icons/Feather';
import { Roboto_400Regular } from '@expo-google-fonts/roboto/400Regular';
import { Roboto_500Medium } from '@expo-google-fonts/roboto/500Medium';
import { Roboto_700Bold } from '@expo-google-fonts/roboto/700Bold';
import dseg7ClassicBoldItalic from 'dseg/fonts/DSEG7-Classic/DSEG7Classic-BoldItalic.ttf';

import { fontFamilies } from './theme';

export const FONT_SOURCES = {
  ...Feather.font,
  [fontFamilies.roboto]: Roboto_400Regular,
  [fontFamilies['roboto-medium']]: Roboto_500Medium,
  [fontFamilies['roboto-bold']]: Roboto_700Bold,
  [fontFamilies.led]: dseg7ClassicBoldItalic,
};
