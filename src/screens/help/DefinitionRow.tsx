import { View } from 'react-native';

import { AppText } from '@/components/AppText';

type Props = { term: string; description: string };

export function DefinitionRow({ term, description }: Props) {
  return (
    <View accessible className="border-t border-border pb-0.5 pt-2">
      <AppText variant="strong">{term}</AppText>
      <AppText variant="caption" color="muted">
        {description}
      </AppText>
    </View>
  );
}
