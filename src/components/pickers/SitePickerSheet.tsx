import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import type { Site } from '@/domain/site';

import { ActionButton } from '../ActionButton';
import { BottomSheet } from '../BottomSheet';
import { SiteNameForm } from '../SiteNameForm';
import { SiteOptionList } from './SiteOptionList';

type Props = {
  sites: Site[];
  selectedSiteId: string | null;
  onSelect: (siteId: string | null) => void;
  onAddSite: (name: string) => void;
  onClose: () => void;
};

export function SitePickerSheet({ sites, selectedSiteId, onSelect, onAddSite, onClose }: Props) {
  const [isAddingSite, setIsAddingSite] = useState(false);

  if (isAddingSite) {
    return (
      <BottomSheet title="New site" onClose={onClose}>
        <SiteNameForm otherSites={sites} onSubmit={onAddSite} />
      </BottomSheet>
    );
  }
  return (
    <BottomSheet
      title="Choose a site"
      onClose={onClose}
      footer={<ActionButton label="Add site" icon={Plus} onPress={() => setIsAddingSite(true)} />}
    >
      <SiteOptionList sites={sites} selectedSiteId={selectedSiteId} onSelect={onSelect} />
    </BottomSheet>
  );
}
