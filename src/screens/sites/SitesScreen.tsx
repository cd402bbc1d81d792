import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useState } from 'react';
import { FlatList, Keyboard, View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { BottomSheet } from '@/components/BottomSheet';
import { EmptyState } from '@/components/EmptyState';
import { HeaderBar } from '@/components/HeaderBar';
import { LIST_PROPS } from '@/components/listProps';
import { MIN_SEARCHABLE_SITE_COUNT } from '@/components/pickers/SiteOptionList';
import { ScreenLayout } from '@/components/ScreenLayout';
import { SearchField } from '@/components/SearchField';
import { SiteNameForm } from '@/components/SiteNameForm';
import { useDrawLog } from '@/contexts/DrawLogContext';
import { filterBySiteName, UNASSIGNED_SITE, type Site } from '@/domain/site';
import type { ScreenProps } from '@/routes/types';

import { SiteActionsSheet } from './SiteActionsSheet';
import { SiteRow } from './SiteRow';

export function SitesScreen({ navigation }: ScreenProps<'Sites'>) {
  const { sites, draws, addSite } = useDrawLog();
  const [query, setQuery] = useState('');
  const listedQuery = useDeferredValue(query);
  const [isAddingSite, setIsAddingSite] = useState(false);
  const [selectedSite, setSelectedSite] = useState<Site | null>(null);
  const hasUnassignedDraws = draws.some((draw) => draw.siteId === null);
  const rows = hasUnassignedDraws ? [UNASSIGNED_SITE, ...sites] : sites;

  function openSiteForm() {
    Keyboard.dismiss();
    setIsAddingSite(true);
  }

  function handleAddSite(name: string) {
    addSite(name);
    setQuery('');
    setIsAddingSite(false);
  }

  function openReport(siteId: string | null) {
    navigation.navigate('SiteReport', { siteId });
  }

  function openActions(site: Site) {
    Keyboard.dismiss();
    setSelectedSite(site);
  }

  return (
    <ScreenLayout
      header={<HeaderBar title="Sites" onBack={() => navigation.goBack()} />}
      footer={<ActionButton label="Add site" icon={Plus} onPress={openSiteForm} />}
    >
      {(sites.length >= MIN_SEARCHABLE_SITE_COUNT || query !== '') && (
        <View className="px-4 pt-3">
          <SearchField label="Search sites" query={query} onChangeQuery={setQuery} />
        </View>
      )}
      <FlatList
        {...LIST_PROPS}
        data={filterBySiteName(rows, listedQuery, (site) => site.name)}
        keyExtractor={(site) => String(site.id)}
        contentContainerClassName="grow gap-2 px-4 py-3"
        renderItem={({ item: site }) => (
          <SiteRow site={site} onOpenReport={openReport} onOpenActions={openActions} />
        )}
        ListEmptyComponent={
          rows.length === 0 ? (
            <EmptyState
              icon={MapPin}
              title="No sites yet"
              message="Add the stations you service. Each one gets its own draws and report."
            />
          ) : (
            <EmptyState
              icon={SearchX}
              title="No site matches your search"
              message="Check the spelling, or add it as a new site."
            />
          )
        }
      />
      {isAddingSite && (
        <BottomSheet title="New site" onClose={() => setIsAddingSite(false)}>
          <SiteNameForm initialName={query} otherSites={sites} onSubmit={handleAddSite} />
        </BottomSheet>
      )}
      {selectedSite && (
        <SiteActionsSheet site={selectedSite} onClose={() => setSelectedSite(null)} />
      )}
    </ScreenLayout>
  );
}
