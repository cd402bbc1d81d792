import { clsx } from 'clsx';
import { useState } from 'react';
import { Text, View, type TextStyle } from 'react-native';

import { colors, fontFamilies, type ColorToken } from '@/theme';

/** Widths in em. The face's own decimal point has no width, so a dot is drawn instead. */
const DIGIT_WIDTH_EM = 0.816;
const SEPARATOR_WIDTH_EM = 0.2;
const DOT_DIAMETER_EM = 0.15;
/** Room around the glyphs for the glow, which is clipped at the bounds of its text. */
const GLOW_RADIUS_EM = 0.18;
/** In DSEG7, "!" is a blank with the width of a digit. */
const BLANK_DIGIT = '!';

function measureWidthEm(text: string): number {
  const separatorCount = text.match(/[.:]/g)?.length ?? 0;
  return separatorCount * SEPARATOR_WIDTH_EM + (text.length - separatorCount) * DIGIT_WIDTH_EM;
}

type DigitGroupProps = { digits: string; fontSize: number; color: string };

function DigitGroup({ digits, fontSize, color }: DigitGroupProps) {
  const glowRadius = fontSize * GLOW_RADIUS_EM;
  const width = fontSize * measureWidthEm(digits);
  const textStyle: TextStyle = {
    position: 'absolute',
    top: -glowRadius,
    left: -glowRadius,
    // One spare em, so that pixel rounding cannot wrap the last digit.
    width: width + 2 * glowRadius + fontSize,
    padding: glowRadius,
    color,
    fontSize,
    lineHeight: fontSize,
    fontFamily: fontFamilies.led,
    includeFontPadding: false,
  };
  const glowStyle: TextStyle = {
    textShadowColor: `${color}66`,
    textShadowOffset: { width: 0, height: 0 },
    textShadowRadius: glowRadius,
  };

  return (
    <View aria-hidden className="pointer-events-none" style={{ width, height: fontSize }}>
      <Text allowFontScaling={false} style={[textStyle, { opacity: 0.07 }]}>
        {digits.replace(/[^:]/g, '8')}
      </Text>
      <Text allowFontScaling={false} style={[textStyle, glowStyle]}>
        {digits}
      </Text>
    </View>
  );
}

type Props = {
  /** What a screen reader announces for the whole display. */
  label: string;
  /** Digits, with optional colons, hyphens and one decimal point. */
  text: string;
  /** The minimum cells to draw, such as "88.88". Cells that `text` does not fill stay unlit. */
  template?: string;
  color: ColorToken;
  /** The digits shrink below this size to fit the width of the parent. */
  maxFontSize: number;
  align?: 'center' | 'right';
};

export function LedDisplay({
  label,
  text,
  template = '',
  color,
  maxFontSize,
  align = 'right',
}: Props) {
  const [availableWidth, setAvailableWidth] = useState(Infinity);
  const cells = text.padStart(template.length, BLANK_DIGIT);
  const fontSize = Math.min(maxFontSize, Math.floor(availableWidth / measureWidthEm(cells)));
  const [integerDigits = '', fractionDigits] = cells.split('.');
  const dotDiameter = fontSize * DOT_DIAMETER_EM;

  return (
    <View
      accessible
      accessibilityRole="text"
      aria-label={label}
      className={clsx('flex-row items-end', align === 'center' ? 'justify-center' : 'justify-end')}
      // A hidden display has no width.
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && setAvailableWidth(layout.width)
      }
    >
      <DigitGroup digits={integerDigits} fontSize={fontSize} color={colors[color]} />
      {fractionDigits !== undefined && (
        <>
          <View style={{ width: fontSize * SEPARATOR_WIDTH_EM }}>
            <View
              className="rounded-full"
              style={{ width: dotDiameter, height: dotDiameter, backgroundColor: colors[color] }}
            />
          </View>
          <DigitGroup digits={fractionDigits} fontSize={fontSize} color={colors[color]} />
        </>
      )}
    </View>
  );
}
