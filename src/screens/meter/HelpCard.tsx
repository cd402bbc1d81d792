import BookOpen from 'lucide-react-native/icons/book-open';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { colors } from '@/theme';

type Props = { onPress: () => void };

export function HelpCard({ onPress }: Props) {
  return (
    <Pressable
      role="button"
      className="flex-row items-center gap-3 rounded-xl border border-accent bg-accentTint p-3 active:opacity-70"
      onPress={onPress}
    >
      <BookOpen size={26} color={colors.accent} />
      <View className="flex-1">
        <AppText variant="strong">New to flow testing?</AppText>
        <AppText variant="caption" color="muted">
          Read the step-by-step guide.
        </AppText>
      </View>
      <ChevronRight size={22} color={colors.muted} />
    </Pressable>
  );
}
