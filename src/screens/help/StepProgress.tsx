import { clsx } from 'clsx';
import { View } from 'react-native';

import { GUIDE_STEPS } from './guideSteps';

type Props = { pageIndex: number };

export function StepProgress({ pageIndex }: Props) {
  return (
    <View aria-hidden className="flex-row gap-1">
      {GUIDE_STEPS.map(({ title }, stepIndex) => (
        <View
          key={title}
          className={clsx(
            'h-[5px] flex-1 rounded-full',
            stepIndex <= pageIndex ? 'bg-accent' : 'bg-border',
          )}
        />
      ))}
    </View>
  );
}
