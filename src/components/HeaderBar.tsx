import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Fuel from 'lucide-react-native/icons/fuel';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, MAX_DISPLAY_FONT_SCALE } from '@/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

type Props = PropsWithChildren<{ title: string; onBack?: () => void; onClose?: () => void }>;

/** `children` are the trailing actions. Without `onBack` or `onClose`, the app's mark leads. */
export function HeaderBar({ title, onBack, onClose, children }: Props) {
  const insets = useSafeAreaInsets();
  return (
    <View className="border-b border-border bg-card" style={{ paddingTop: insets.top }}>
      <View className="min-h-[52px] flex-row items-center px-1.5">
        <View className="h-touch w-touch items-center justify-center">
          {onBack && <IconButton label="Go back" icon={ChevronLeft} onPress={onBack} />}
          {onClose && <IconButton label="Close" icon={X} onPress={onClose} />}
          {!onBack && !onClose && <Fuel size={26} color={colors.amber} />}
        </View>
        <AppText
          role="heading"
          variant="title"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
          className="mr-2 flex-1"
        >
          {title}
        </AppText>
        {children}
      </View>
    </View>
  );
}
