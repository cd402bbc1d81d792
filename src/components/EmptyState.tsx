import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { colors } from '@/theme';

import { AppText } from './AppText';

type Props = { icon: LucideIcon; title: string; message?: string };

export function EmptyState({ icon: Icon, title, message }: Props) {
  return (
    <View className="grow items-center justify-center gap-2 px-6 py-8">
      <View className="mb-2 h-20 w-20 items-center justify-center rounded-3xl border border-border bg-accentTint">
        <Icon size={36} color={colors.accent} />
      </View>
      <AppText variant="heading" className="max-w-full text-center">
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="muted" className="max-w-full text-center">
          {message}
        </AppText>
      )}
    </View>
  );
}
