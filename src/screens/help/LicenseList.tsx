import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { BottomSheet } from '@/components/BottomSheet';
import { FieldGroup } from '@/components/FieldGroup';
import { ScrollContent } from '@/components/ScrollContent';
import { colors } from '@/theme';

import { ATTRIBUTIONS, type Attribution } from './attributions';
import licenseTexts from './licenseTexts.json';

export function LicenseList() {
  const [selectedAttribution, setSelectedAttribution] = useState<Attribution | null>(null);
  return (
    <FieldGroup title="Font and icon licenses">
      <View>
        {ATTRIBUTIONS.map((attribution) => (
          <Pressable
            key={attribution.name}
            role="button"
            aria-label={`${attribution.name}, ${attribution.licenseName}`}
            className="min-h-touch flex-row items-center gap-2 border-t border-border py-2 active:opacity-70"
            onPress={() => setSelectedAttribution(attribution)}
          >
            <View className="flex-1">
              <AppText variant="strong">{attribution.name}</AppText>
              <AppText variant="caption" color="muted">
                {attribution.licenseName}
              </AppText>
            </View>
            <ChevronRight size={22} color={colors.muted} />
          </Pressable>
        ))}
      </View>
      {selectedAttribution && (
        <BottomSheet title={selectedAttribution.name} onClose={() => setSelectedAttribution(null)}>
          <ScrollContent>
            <AppText variant="strong">{selectedAttribution.copyright}</AppText>
            {licenseTexts[selectedAttribution.licenseName].map((paragraph) => (
              <AppText key={paragraph} variant="caption" color="muted">
                {paragraph}
              </AppText>
            ))}
          </ScrollContent>
        </BottomSheet>
      )}
    </FieldGroup>
  );
}
