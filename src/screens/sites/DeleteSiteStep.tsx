import { useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ConfirmActions } from '@/components/ConfirmActions';
import { SiteOptionList } from '@/components/pickers/SiteOptionList';
import { useDrawLog } from '@/contexts/DrawLogContext';
import type { Site } from '@/domain/site';
import { formatCount } from '@/utils/formatNumbers';
import { useWriteAttempt } from '@/utils/useWriteAttempt';

type Props = { site: Site; otherSites: Site[]; onClose: () => void };

export function DeleteSiteStep({ site, otherSites, onClose }: Props) {
  const { draws, deleteSite } = useDrawLog();
  const { attemptWrite, errorMessage } = useWriteAttempt({
    success: 'Site deleted',
    failure: "Couldn't delete site",
  });
  const [replacementSiteId, setReplacementSiteId] = useState<string | null>(null);
  const drawCount = draws.filter((draw) => draw.siteId === site.id).length;

  function handleConfirm() {
    if (attemptWrite(() => deleteSite(site.id, replacementSiteId))) onClose();
  }

  return (
    <>
      <AppText color="muted" className="px-4 pt-1">
        {drawCount === 0
          ? 'This site has no draws.'
          : `Choose where to move its ${formatCount(drawCount, 'draw')}.`}
      </AppText>
      {drawCount > 0 && (
        <SiteOptionList
          sites={otherSites}
          selectedSiteId={replacementSiteId}
          onSelect={setReplacementSiteId}
        />
      )}
      <View className="gap-2 px-4 py-3">
        <ConfirmActions
          errorMessage={errorMessage}
          confirmLabel="Delete site"
          onCancel={onClose}
          onConfirm={handleConfirm}
        />
      </View>
    </>
  );
}
