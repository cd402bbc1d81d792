import { useController, type Control } from 'react-hook-form';

import { FormTextField } from '@/components/FormTextField';
import { OffsetSelector } from '@/components/OffsetSelector';
import type { ReadingDraft } from '@/domain/timer';

import { CurrentTagSelectors } from '../meter/CurrentTagSelectors';

type Props = { control: Control<ReadingDraft> };

export function DrawDetailFields({ control }: Props) {
  const {
    field: { value: offsetGal, onChange: setOffsetGal },
  } = useController({ control, name: 'offsetGal' });

  return (
    <>
      <CurrentTagSelectors />
      <OffsetSelector offsetGal={offsetGal} onSelect={setOffsetGal} />
      <FormTextField control={control} name="noteText" label="Note" variant="note" />
    </>
  );
}
