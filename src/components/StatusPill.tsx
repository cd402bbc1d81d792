import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { colors, MAX_DISPLAY_FONT_SCALE } from '@/theme';

import { AppText } from './AppText';

const TINT_CLASSES = { green: 'bg-greenTint', amber: 'bg-amberTint', red: 'bg-redTint' };

type Props = { label: string; icon: LucideIcon; color: keyof typeof TINT_CLASSES };

export function StatusPill({ label, icon: Icon, color }: Props) {
  return (
    <View
      className={clsx(
        'flex-row items-center gap-1 rounded-full px-2.5 py-[3px]',
        TINT_CLASSES[color],
      )}
    >
      <Icon size={15} strokeWidth={2.75} color={colors[color]} />
      <AppText variant="captionStrong" maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE} color={color}>
        {label}
      </AppText>
    </View>
  );
}
