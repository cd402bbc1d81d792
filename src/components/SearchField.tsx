import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { TextInput, View } from 'react-native';

import { colors, MAX_FONT_SCALE } from '@/theme';

import { IconButton } from './IconButton';

type Props = { label: string; query: string; onChangeQuery: (query: string) => void };

export function SearchField({ label, query, onChangeQuery }: Props) {
  return (
    <View className="flex-row items-center rounded-xl border border-border bg-input pl-3">
      <Search size={20} color={colors.muted} />
      <TextInput
        aria-label={label}
        placeholder={label}
        className="min-h-touch flex-1 px-2.5 font-roboto text-[17px] text-text"
        autoCapitalize="none"
        autoCorrect={false}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.muted}
        selectionColor={colors.accent}
        returnKeyType="search"
        value={query}
        onChangeText={onChangeQuery}
      />
      {query !== '' && (
        <IconButton label="Clear search" icon={X} color="muted" onPress={() => onChangeQuery('')} />
      )}
    </View>
  );
}
