import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { G, Svg } from 'react-native-svg';

import { InstrumentBezel } from '@/components/InstrumentPanel';

const VIEW_BOX_WIDTH = 340;
const VIEW_BOX_HEIGHT = 196;

type Props = PropsWithChildren<{ description: string }>;

/** Scales `children` to the available width. A screen reader announces only `description`. */
export function IllustrationFrame({ description, children }: Props) {
  return (
    <InstrumentBezel>
      <View
        accessible
        role="img"
        aria-label={description}
        className="overflow-hidden rounded-xl bg-glass"
        style={{ aspectRatio: VIEW_BOX_WIDTH / VIEW_BOX_HEIGHT }}
      >
        <Svg
          aria-hidden
          width="100%"
          height="100%"
          viewBox={`0 0 ${VIEW_BOX_WIDTH} ${VIEW_BOX_HEIGHT}`}
        >
          <G fill="none" strokeWidth={1.5} strokeLinecap="round" strokeLinejoin="round">
            {children}
          </G>
        </Svg>
      </View>
    </InstrumentBezel>
  );
}
