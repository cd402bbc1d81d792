import { formatElapsedTime } from '@/utils/formatNumbers';

import { LedDisplay } from './LedDisplay';

type Props = { elapsedMs: number; maxFontSize: number };

export function ElapsedDisplay({ elapsedMs, maxFontSize }: Props) {
  const text = formatElapsedTime(elapsedMs);
  return (
    <LedDisplay
      label={`Elapsed ${text}`}
      text={text}
      color="amber"
      maxFontSize={maxFontSize}
      align="center"
    />
  );
}
