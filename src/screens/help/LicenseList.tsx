import { FlatList } from 'react-native';

import { LIST_PROPS } from '@/components/listProps';

import { LICENSE_NOTICES } from './attributions';
import type { LicenseNotice } from './licenses';
import { LinkRow } from './LinkRow';

type Props = { onSelect: (notice: LicenseNotice) => void };

export function LicenseList({ onSelect }: Props) {
  return (
    <FlatList
      {...LIST_PROPS}
      data={LICENSE_NOTICES}
      keyExtractor={(notice) => notice.name}
      contentContainerClassName="px-4 pb-3"
      renderItem={({ item: notice }) => (
        <LinkRow
          title={notice.name}
          description={notice.licenseIds.join(', ')}
          onPress={() => onSelect(notice)}
        />
      )}
    />
  );
}
