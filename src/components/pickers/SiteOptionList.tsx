import { useDeferredValue, useState } from 'react';
import { FlatList, View } from 'react-native';

import { filterBySiteName, UNASSIGNED_SITE, type Site } from '@/domain/site';

import { AppText } from '../AppText';
import { FullHeightSheetContent } from '../FullHeightSheetContent';
import { LIST_PROPS } from '../listProps';
import { OptionRow } from '../OptionRow';
import { SearchField } from '../SearchField';

/** A shorter list fits on the screen and needs no search field. */
export const MIN_SEARCHABLE_SITE_COUNT = 8;

type Props = {
  sites: Site[];
  selectedSiteId: string | null;
  onSelect: (siteId: string | null) => void;
};

export function SiteOptionList({ sites, selectedSiteId, onSelect }: Props) {
  const [query, setQuery] = useState('');
  const listedQuery = useDeferredValue(query);
  const options = filterBySiteName([UNASSIGNED_SITE, ...sites], listedQuery, (site) => site.name);

  const list = (
    <FlatList
      {...LIST_PROPS}
      data={options}
      keyExtractor={(site) => String(site.id)}
      contentContainerClassName="gap-2 px-4 py-3"
      ListEmptyComponent={
        <AppText color="muted" className="py-6 text-center">
          No site matches your search.
        </AppText>
      }
      renderItem={({ item: site }) => (
        <OptionRow
          label={site.name}
          isSelected={site.id === selectedSiteId}
          onPress={() => onSelect(site.id)}
        />
      )}
    />
  );
  if (sites.length < MIN_SEARCHABLE_SITE_COUNT) return list;

  return (
    <FullHeightSheetContent>
      <View className="px-4">
        <SearchField label="Search sites" query={query} onChangeQuery={setQuery} />
      </View>
      {list}
    </FullHeightSheetContent>
  );
}
