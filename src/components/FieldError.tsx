import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { View } from 'react-native';

import { colors } from '@/theme';

import { AppText } from './AppText';
import { useIosAnnouncement } from './useIosAnnouncement';

type Props = { message: string | undefined };

export function FieldError({ message }: Props) {
  useIosAnnouncement(message);
  if (!message) return null;
  return (
    <View accessible role="alert" aria-live="polite" className="flex-row items-center gap-1.5">
      <CircleAlert size={16} color={colors.red} />
      <AppText variant="captionStrong" color="red" className="flex-1">
        {message}
      </AppText>
    </View>
  );
}
