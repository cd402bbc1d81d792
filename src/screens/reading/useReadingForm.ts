import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { useTimer } from '@/contexts/TimerContext';
import { useAppStateListener } from '@/contexts/useAppStateListener';
import { validateElapsedMs } from '@/domain/measurement';
import { getFinalElapsedMs, type ReadingDraft, type StoppedTimer } from '@/domain/timer';
import { getErrorMessage } from '@/domain/validation';

import { createInitialDraft, createReadingSchema, measureDraft } from './readingForm';

export function useReadingForm(timer: StoppedTimer) {
  const { saveDraft } = useTimer();
  const form = useForm<ReadingDraft>({
    mode: 'onChange',
    defaultValues: timer.draft ?? createInitialDraft(timer),
    resolver: yupResolver(createReadingSchema(timer)),
  });
  const { control, getValues, trigger } = form;
  const draft = useWatch({ control, compute: (values: ReadingDraft) => values });

  // The system kills an app only after it leaves the foreground, by which time the pump may have
  // reset. Storing the draft then keeps the typed reading.
  useAppStateListener((appState) => {
    if (appState !== 'active') saveDraft(getValues());
  });

  useEffect(() => {
    if (timer.draft) void trigger();
  }, [timer.draft, trigger]);

  const result = measureDraft(draft, timer);
  return {
    form,
    draft,
    measurement: result?.isValid ? result.value : null,
    measurementError: getErrorMessage(result ?? validateElapsedMs(getFinalElapsedMs(timer))),
  };
}

export type ReadingForm = ReturnType<typeof useReadingForm>;
