import { G, Path } from 'react-native-svg';

import { colors } from '@/theme';

type Props = { transform: string };

/** Points left. The spout ends at (0, 34) and the hose attaches at (140, 0). */
export function Nozzle({ transform }: Props) {
  return (
    <G transform={transform}>
      <Path
        id="spout"
        d="M0 34 7 15Q12 1 27 0H44"
        stroke={colors.text}
        strokeWidth={7}
        strokeLinecap="butt"
      />
      <Path id="lever" d="M64 26H80Q84 26 87 22T96 18H118" stroke={colors.text} strokeWidth={3.5} />
      <Path
        id="guard"
        d="M62 14V31Q62 39 70 39H106Q116 39 119 30L125 6"
        stroke={colors.placeholder}
        strokeWidth={4.5}
      />
      <Path
        id="couplings"
        d="M36-6H44V6H36ZM126-6H140V6H126Z"
        fill={colors.placeholder}
        stroke={colors.muted}
      />
      <Path
        id="body"
        d="M46-9H54L60-15H80Q85-9 94-9H124Q129-9 129-4V4Q129 8 124 8H90Q84 8 82 12T75 17H60L52 9H46Q43 9 43 6V-6Q43-9 46-9Z"
        fill={colors.accent}
      />
      <Path
        id="grip"
        d="M62-8H78M98-3V3M106-3V3M114-3V3"
        stroke={colors.accentTint}
        strokeWidth={2}
      />
    </G>
  );
}
