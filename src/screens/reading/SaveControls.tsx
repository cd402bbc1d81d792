import Check from 'lucide-react-native/icons/check';
import { useFormState } from 'react-hook-form';

import { ActionButton } from '@/components/ActionButton';
import { ButtonRow } from '@/components/ButtonRow';
import { FieldError } from '@/components/FieldError';
import { useDrawLog } from '@/contexts/DrawLogContext';
import { useSettings } from '@/contexts/SettingsContext';
import { useTimer } from '@/contexts/TimerContext';
import { createDrawDetails } from '@/domain/draw';
import { useWriteAttempt } from '@/utils/useWriteAttempt';

import type { ReadingForm } from './useReadingForm';

type Props = { drawId: string; readingForm: ReadingForm };

export function SaveControls({ drawId, readingForm: { form, measurement } }: Props) {
  const { resetTimer } = useTimer();
  const { selectedTags } = useSettings();
  const { saveDraw } = useDrawLog();
  const { attemptWrite, errorMessage } = useWriteAttempt({
    success: 'Draw saved',
    failure: "Couldn't save draw",
  });

  // The note's own error can be out of view.
  const { errors } = useFormState({ control: form.control, name: 'noteText' });

  const submitForm = form.handleSubmit(({ noteText }) => {
    if (!measurement) return;
    const details = createDrawDetails(selectedTags, noteText);
    if (attemptWrite(() => saveDraw(drawId, measurement, details))) resetTimer();
  });

  return (
    <>
      <FieldError message={errors.noteText ? 'Shorten the note to save.' : errorMessage} />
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
  );
}
