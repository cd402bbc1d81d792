import type { ComponentType } from 'react';
import { Pressable } from 'react-native';

import { colors, type ColorToken } from '@/theme';

export type IconProps = { size: number; color: string };

type Props = {
  label: string;
  icon: ComponentType<IconProps>;
  color?: ColorToken;
  onPress: () => void;
};

export function IconButton({ label, icon: Icon, color = 'text', onPress }: Props) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      className="h-touch w-touch items-center justify-center rounded-full active:bg-accentTint"
      onPress={onPress}
    >
      <Icon size={24} color={colors[color]} />
    </Pressable>
  );
}
