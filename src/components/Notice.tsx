import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { colors, type ColorToken } from '@/theme';

import { AppText } from './AppText';
import { useIosAnnouncement } from './useIosAnnouncement';

const VARIANTS = {
  info: { className: 'border-border bg-card', icon: Info, iconColor: 'accent' },
  success: { className: 'border-green bg-greenTint', icon: CircleCheck, iconColor: 'green' },
  warning: { className: 'border-amber bg-amberTint', icon: TriangleAlert, iconColor: 'amber' },
  error: { className: 'border-red bg-redTint', icon: CircleAlert, iconColor: 'red' },
} as const;

type Props = PropsWithChildren<{
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  iconColor?: ColorToken;
  title: string;
  message?: string;
}>;

/** `children` are actions, shown below the text. */
export function Notice({
  variant = 'info',
  icon: Icon = VARIANTS[variant].icon,
  iconColor = VARIANTS[variant].iconColor,
  title,
  message,
  children,
}: Props) {
  const isAlert = variant !== 'info';
  useIosAnnouncement(isAlert ? title : undefined);

  return (
    <View className={clsx('gap-2.5 rounded-xl border p-3', VARIANTS[variant].className)}>
      <View
        accessible
        role={isAlert ? 'alert' : undefined}
        aria-live="polite"
        className="flex-row gap-2.5"
      >
        <Icon size={22} color={colors[iconColor]} />
        <View className="flex-1 gap-0.5">
          <AppText variant="strong">{title}</AppText>
          {message !== undefined && (
            <AppText variant="caption" color="muted">
              {message}
            </AppText>
          )}
        </View>
      </View>
      {children}
    </View>
  );
}
