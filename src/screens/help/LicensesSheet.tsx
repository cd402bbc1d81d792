import { useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { BottomSheet } from '@/components/BottomSheet';
import { FullHeightSheetContent } from '@/components/FullHeightSheetContent';

import { LicenseList } from './LicenseList';
import type { LicenseNotice } from './licenses';
import { LicenseText } from './LicenseText';

export const LICENSES_TITLE = 'Open-source licenses';

type Props = { onClose: () => void };

export function LicensesSheet({ onClose }: Props) {
  const [selectedNotice, setSelectedNotice] = useState<LicenseNotice | null>(null);

  function showNotice(notice: LicenseNotice | null) {
    setSelectedNotice(notice);
    AccessibilityInfo.announceForAccessibility(notice?.name ?? LICENSES_TITLE);
  }

  return (
    <BottomSheet
      title={selectedNotice?.name ?? LICENSES_TITLE}
      footer={
        selectedNotice && (
          <ActionButton label="All licenses" variant="secondary" onPress={() => showNotice(null)} />
        )
      }
      onClose={onClose}
    >
      <FullHeightSheetContent>
        {/* The list stays mounted under the text, which keeps its scroll offset. */}
        <View aria-hidden={selectedNotice !== null} collapsable={false} className="flex-1">
          <LicenseList onSelect={showNotice} />
        </View>
        {selectedNotice && (
          <View className="absolute inset-0 bg-card">
            <LicenseText notice={selectedNotice} />
          </View>
        )}
      </FullHeightSheetContent>
    </BottomSheet>
  );
}
