import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';

import { ActionButton } from '@/components/ActionButton';
import { BottomSheet } from '@/components/BottomSheet';
import { ScrollContent } from '@/components/ScrollContent';
import { SiteNameForm } from '@/components/SiteNameForm';
import { useDrawLog } from '@/contexts/DrawLogContext';
import type { Site } from '@/domain/site';

import { DeleteSiteStep } from './DeleteSiteStep';

type Props = { site: Site; onClose: () => void };

export function SiteActionsSheet({ site, onClose }: Props) {
  const { sites, renameSite } = useDrawLog();
  const [step, setStep] = useState<'menu' | 'rename' | 'delete'>('menu');
  const otherSites = sites.filter(({ id }) => id !== site.id);
  const titles = { menu: site.name, rename: 'Rename site', delete: `Delete ${site.name}?` };

  function handleRename(name: string) {
    renameSite(site.id, name);
    onClose();
  }

  return (
    <BottomSheet title={titles[step]} onClose={onClose}>
      {step === 'menu' && (
        <ScrollContent>
          <ActionButton
            label="Rename"
            variant="secondary"
            icon={Pencil}
            onPress={() => setStep('rename')}
          />
          <ActionButton
            label="Delete"
            variant="danger"
            icon={Trash}
            onPress={() => setStep('delete')}
          />
        </ScrollContent>
      )}
      {step === 'rename' && (
        <SiteNameForm initialName={site.name} otherSites={otherSites} onSubmit={handleRename} />
      )}
      {step === 'delete' && (
        <DeleteSiteStep site={site} otherSites={otherSites} onClose={onClose} />
      )}
    </BottomSheet>
  );
}
