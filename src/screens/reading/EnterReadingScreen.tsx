import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';

import { ActionButton } from '@/components/ActionButton';
import { ButtonRow } from '@/components/ButtonRow';
import { CalculationCard } from '@/components/CalculationCard';
import { FieldError } from '@/components/FieldError';
import { FlowRatePanel } from '@/components/FlowRatePanel';
import { FormTextField } from '@/components/FormTextField';
import { HeaderBar } from '@/components/HeaderBar';
import { OffsetSelector } from '@/components/OffsetSelector';
import { DrawTagSelectors } from '@/components/pickers/DrawTagSelectors';
import { ScreenLayout } from '@/components/ScreenLayout';
import { ScrollContent } from '@/components/ScrollContent';
import { useDrawLog } from '@/contexts/DrawLogContext';
import { useSettings } from '@/contexts/SettingsContext';
import { useTimer } from '@/contexts/TimerContext';
import { createDrawDetails } from '@/domain/draw';
import { getFinalElapsedMs, type StoppedTimer } from '@/domain/timer';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { useWriteAttempt } from '@/hooks/useWriteAttempt';
import type { ScreenProps } from '@/routes/types';

import { CameraTotalFields } from './CameraTotalFields';
import { DiscardDrawGuard } from './DiscardDrawGuard';
import { EvictionWarning } from './EvictionWarning';
import { ManualReadingFields } from './ManualReadingFields';
import { useReadingForm } from './useReadingForm';

/** Returns the timer as it was at mount: Save and Discard reset it before the screen closes. */
function useStoppedTimer(): StoppedTimer {
  const [timer] = useState(useTimer().timer);
  if (timer.status !== 'stopped') {
    throw new Error(`timer.status must be "stopped", but is "${timer.status}"`);
  }
  return timer;
}

export function EnterReadingScreen({ navigation }: ScreenProps<'EnterReading'>) {
  const timer = useStoppedTimer();
  const { resetTimer } = useTimer();
  const { selectedTags, selectTags } = useSettings();
  const { draws, sites, addSite, saveDraw } = useDrawLog();
  const isShortScreen = useIsShortScreen();
  const { attemptWrite, errorMessage } = useWriteAttempt({
    success: 'Draw saved',
    failure: "Couldn't save draw",
  });
  const readingForm = useReadingForm(timer);
  const { form, draft, measurement } = readingForm;
  const VolumeFields = timer.startTotal === null ? ManualReadingFields : CameraTotalFields;

  const submitForm = form.handleSubmit(({ noteText }) => {
    if (!measurement) return;
    const details = createDrawDetails(selectedTags, noteText);
    if (attemptWrite(() => saveDraw(timer.drawId, measurement, details))) resetTimer();
  });

  return (
    <ScreenLayout
      header={<HeaderBar title="Enter Reading" onClose={() => navigation.goBack()} />}
      footer={
        <>
          <FieldError message={errorMessage} />
          <ButtonRow>
            <ActionButton label="Discard" variant="secondary" onPress={resetTimer} />
            <ActionButton
              label="Save"
              icon={Check}
              isDisabled={!measurement}
              onPress={() => void submitForm()}
            />
          </ButtonRow>
        </>
      }
    >
      <ScrollContent>
        <FlowRatePanel
          gpm={measurement?.gpm ?? null}
          grade={selectedTags.grade}
          isCompact={isShortScreen}
        />
        <VolumeFields readingForm={readingForm} elapsedMs={getFinalElapsedMs(timer)} />
        <EvictionWarning />
        <DrawTagSelectors
          tags={selectedTags}
          sites={sites}
          draws={draws}
          onAddSite={addSite}
          onChange={selectTags}
        />
        <OffsetSelector
          offsetGal={draft.offsetGal}
          onSelect={(offsetGal) => form.setValue('offsetGal', offsetGal)}
        />
        <FormTextField control={form.control} name="noteText" label="Note" variant="note" />
        {measurement && <CalculationCard measurement={measurement} grade={selectedTags.grade} />}
      </ScrollContent>
      <DiscardDrawGuard status="stopped" />
    </ScreenLayout>
  );
}
