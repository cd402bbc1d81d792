import type { Config } from 'tailwindcss';

import { colors, fontFamilies, MIN_TOUCH_TARGET_DP } from './src/theme';

export default {
  content: ['./App.tsx', './src/**/*.{ts,tsx}'],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- The preset's type declaration is not a module.
  presets: [require('nativewind/preset') as Config],
  darkMode: 'class',
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    fontFamily: fontFamilies,
    extend: { spacing: { touch: `${MIN_TOUCH_TARGET_DP}px` } },
  },
} satisfies Config;
