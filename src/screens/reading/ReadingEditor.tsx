import { CalculationCard } from '@/components/CalculationCard';
import { DeferredContent } from '@/components/DeferredContent';
import { FlowRatePanel } from '@/components/FlowRatePanel';
import { HeaderBar } from '@/components/HeaderBar';
import { ScreenLayout } from '@/components/ScreenLayout';
import { ScrollContent } from '@/components/ScrollContent';
import { useSettings } from '@/contexts/SettingsContext';
import { getFinalElapsedMs, isManualDraw, type StoppedTimer } from '@/domain/timer';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import type { ScreenProps } from '@/routes/types';

import { CameraTotalFields } from './CameraTotalFields';
import { DrawDetailFields } from './DrawDetailFields';
import { EvictionWarning } from './EvictionWarning';
import { ManualReadingFields } from './ManualReadingFields';
import { SaveControls } from './SaveControls';
import { useReadingForm } from './useReadingForm';

type Props = Pick<ScreenProps<'EnterReading'>, 'navigation'> & { timer: StoppedTimer };

export function ReadingEditor({ timer, navigation }: Props) {
  const { grade } = useSettings().selectedTags;
  const isShortScreen = useIsShortScreen();
  const readingForm = useReadingForm(timer);
  const { form, measurement } = readingForm;
  const VolumeFields = isManualDraw(timer) ? ManualReadingFields : CameraTotalFields;

  return (
    <ScreenLayout
      header={<HeaderBar title="Enter Reading" onClose={() => navigation.goBack()} />}
      footer={<SaveControls drawId={timer.drawId} readingForm={readingForm} />}
    >
      <ScrollContent>
        <FlowRatePanel gpm={measurement?.gpm ?? null} grade={grade} isCompact={isShortScreen} />
        <VolumeFields readingForm={readingForm} elapsedMs={getFinalElapsedMs(timer)} />
        <DeferredContent>
          <EvictionWarning />
          <DrawDetailFields control={form.control} />
        </DeferredContent>
        {measurement && (
          <DeferredContent>
            <CalculationCard measurement={measurement} grade={grade} />
          </DeferredContent>
        )}
      </ScrollContent>
    </ScreenLayout>
  );
}
