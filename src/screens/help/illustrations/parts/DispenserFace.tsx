import { G, Rect } from 'react-native-svg';

import { colors } from '@/theme';

import { Label } from './Label';
import { LcdRow } from './LcdRow';
import { EXAMPLE_READING_TEXT, EXAMPLE_SALE_TEXT } from '../../exampleDraw';

const OCTANE_RATINGS = ['87', '89', '93'];

/** A close-up that fills the left half of the view box. Its gallons row is centered at (94, 119). */
export function DispenserFace() {
  return (
    <>
      <Rect
        x={16}
        y={10}
        width={156}
        height={200}
        rx={10}
        fill={colors.bezel}
        stroke={colors.muted}
      />
      <Rect
        x={25}
        y={18}
        width={138}
        height={133}
        rx={6}
        fill={colors.screen}
        stroke={colors.border}
      />
      <Label x={40} y={32} text="SALE $" color="muted" fontSize={11} anchor="start" />
      <LcdRow transform="translate(40 36)" text={EXAMPLE_SALE_TEXT} variant="sale" />
      <Label x={40} y={92} text="GALLONS" fontSize={11} anchor="start" />
      <LcdRow transform="translate(40 98)" text={EXAMPLE_READING_TEXT} />
      {OCTANE_RATINGS.map((rating, ratingIndex) => (
        <G key={rating} transform={`translate(${50 + ratingIndex * 44} 160)`}>
          <Rect x={-17} width={34} height={27} rx={4} fill={colors.amber} />
          <Label x={0} y={19} text={rating} color="onAccent" fontSize={16} />
        </G>
      ))}
    </>
  );
}
