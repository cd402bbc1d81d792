import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { DeferredContent } from '@/components/DeferredContent';
import { MAX_DISPLAY_FONT_SCALE } from '@/theme';

import type { GuideStep } from './guideSteps';

type Props = { step: GuideStep };

export function StepContent({ step }: Props) {
  return (
    <>
      {step.illustration}
      {step.instructions.map((instruction, instructionIndex) => (
        <View key={instruction} accessible className="flex-row gap-3">
          <View className="h-7 w-7 items-center justify-center rounded-full bg-accentTint">
            <AppText variant="captionStrong" maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}>
              {instructionIndex + 1}
            </AppText>
          </View>
          <AppText className="flex-1 self-center">{instruction}</AppText>
        </View>
      ))}
      <DeferredContent>{step.details}</DeferredContent>
    </>
  );
}
