import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { colors } from '@/theme';

type Props = { title: string; description: string; onPress: () => void };

export function LinkRow({ title, description, onPress }: Props) {
  return (
    <Pressable
      role="button"
      aria-label={`${title}, ${description}`}
      className="min-h-touch flex-row items-center gap-2 border-t border-border py-2 active:opacity-70"
      onPress={onPress}
    >
      <View className="flex-1">
        <AppText variant="strong">{title}</AppText>
        <AppText variant="caption" color="muted">
          {description}
        </AppText>
      </View>
      <ChevronRight size={22} color={colors.muted} />
    </Pressable>
  );
}
