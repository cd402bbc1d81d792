import { View } from 'react-native';

import { BottomSheet } from '@/components/BottomSheet';
import { OptionRow } from '@/components/OptionRow';
import { ScrollContent } from '@/components/ScrollContent';

import { HELP_PAGES } from './helpPages';

type Props = {
  selectedPageIndex: number;
  onSelect: (pageIndex: number) => void;
  onClose: () => void;
};

export function ContentsSheet({ selectedPageIndex, onSelect, onClose }: Props) {
  return (
    <BottomSheet title="Contents" onClose={onClose}>
      <ScrollContent>
        <View role="radiogroup" className="gap-2">
          {HELP_PAGES.map(({ title }, pageIndex) => (
            <OptionRow
              key={title}
              label={title}
              isSelected={pageIndex === selectedPageIndex}
              onPress={() => onSelect(pageIndex)}
            />
          ))}
        </View>
      </ScrollContent>
    </BottomSheet>
  );
}
