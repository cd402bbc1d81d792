import { useState } from 'react';
import { FlatList, View } from 'react-native';

import { filterBySiteName, UNASSIGNED_SITE, type Site } from '@/domain/site';

import { AppText } from '../AppText';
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
  const options = filterBySiteName([UNASSIGNED_SITE, ...sites], query, (site) => site.name);

  return (
    <>
      {sites.length >= MIN_SEARCHABLE_SITE_COUNT && (
        <View className="px-4 pt-2">
          <SearchField label="Search sites" query={query} onChangeQuery={setQuery} />
        </View>
      )}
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
    </>
  );
}
