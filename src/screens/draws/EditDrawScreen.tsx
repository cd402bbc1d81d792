import { yupResolver } from '@hookform/resolvers/yup';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import { useCallback, useEffect, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { mixed, object } from 'yup';

import { ActionButton } from '@/components/ActionButton';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { FieldError } from '@/components/FieldError';
import { FormTextField } from '@/components/FormTextField';
import { HeaderBar } from '@/components/HeaderBar';
import { Notice } from '@/components/Notice';
import { DrawTagSelectors } from '@/components/pickers/DrawTagSelectors';
import { ScreenLayout } from '@/components/ScreenLayout';
import { ScrollContent } from '@/components/ScrollContent';
import { useDrawLog } from '@/contexts/DrawLogContext';
import { createDrawDetails, getTags, parseNote, type Draw, type DrawTags } from '@/domain/draw';
import { useExitConfirmation } from '@/hooks/useExitConfirmation';
import type { ScreenProps } from '@/routes/types';
import { createTextSchema } from '@/utils/createTextSchema';
import { formatDrawResult } from '@/utils/drawLabels';
import { useWriteAttempt } from '@/utils/useWriteAttempt';

const editDrawSchema = object({
  tags: mixed<DrawTags>().required(),
  noteText: createTextSchema(parseNote),
});

type EditDrawFormProps = { draw: Draw; onClose: () => void };

function EditDrawForm({ draw, onClose }: EditDrawFormProps) {
  const { draws, sites, addSite, updateDraw } = useDrawLog();
  const { attemptWrite, errorMessage } = useWriteAttempt({
    success: 'Draw updated',
    failure: "Couldn't save draw",
  });
  const { control, handleSubmit, formState } = useForm({
    mode: 'onChange',
    defaultValues: { tags: getTags(draw), noteText: draw.note ?? '' },
    resolver: yupResolver(editDrawSchema),
  });
  const [isSaved, setIsSaved] = useState(false);
  const { isPending, confirmExit, cancelExit } = useExitConfirmation(formState.isDirty && !isSaved);

  // Closing waits for the render that lifts the exit confirmation.
  useEffect(() => {
    if (isSaved) onClose();
  }, [isSaved, onClose]);

  const submitForm = handleSubmit(({ tags, noteText }) => {
    setIsSaved(attemptWrite(() => updateDraw(draw.id, createDrawDetails(tags, noteText))));
  });

  return (
    <ScreenLayout
      header={<HeaderBar title="Edit Draw" onClose={onClose} />}
      footer={
        <>
          <FieldError message={errorMessage} />
          <ActionButton label="Save" icon={Check} onPress={() => void submitForm()} />
        </>
      }
    >
      <ScrollContent>
        <Controller
          control={control}
          name="tags"
          render={({ field: { value, onChange } }) => (
            <DrawTagSelectors
              tags={value}
              sites={sites}
              draws={draws}
              onAddSite={addSite}
              onChange={onChange}
            />
          )}
        />
        <FormTextField control={control} name="noteText" label="Note" variant="note" />
        <Notice
          icon={Lock}
          title="The measurement can't be changed"
          message={formatDrawResult(draw)}
        />
      </ScrollContent>
      {isPending && (
        <ConfirmSheet
          title="Discard your changes?"
          message="The draw will stay as it was saved."
          cancelLabel="Keep editing"
          confirmLabel="Discard changes"
          onCancel={cancelExit}
          onConfirm={confirmExit}
        />
      )}
    </ScreenLayout>
  );
}

export function EditDrawScreen({ navigation, route }: ScreenProps<'EditDraw'>) {
  const draw = useDrawLog().draws.find(({ id }) => id === route.params.drawId);
  const closeScreen = useCallback(() => navigation.goBack(), [navigation]);
  return draw ? <EditDrawForm draw={draw} onClose={closeScreen} /> : null;
}
