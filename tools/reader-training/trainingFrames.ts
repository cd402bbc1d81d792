import { sampleDisplayText, sampleGallonsText } from '../display-renderer/displayText';
import type { Size } from '../display-renderer/geometry';
import type { Random } from '../display-renderer/random';
import { renderNegative } from '../display-renderer/renderNegative';
import { type LabeledFrame, renderScene } from '../display-renderer/renderScene';

/** Smaller than the app's frames to render faster, yet over twice the height of the input. */
const FRAME_HEIGHT = 92;

/** Renders one frame of the training distribution. */
export function renderTrainingFrame(random: Random): LabeledFrame {
  const frameSize = sampleFrameSize(random);
  const isNegative = random.sampleBoolean(0.06);
  if (isNegative) return { frame: renderNegative(random, frameSize), labels: [] };

  const isRunning = random.sampleBoolean(0.07);
  if (isRunning) {
    const hasTwoDecimals = random.sampleBoolean(0.08);
    const gallonsText = sampleGallonsText(random);
    const text = hasTwoDecimals ? gallonsText.slice(0, -1) : gallonsText;
    const changingDigitCount = hasTwoDecimals ? 2 : random.sampleElement([1, 2, 2, 2]);
    return renderScene(random, { text, frameSize, changingDigitCount });
  }

  return renderScene(random, {
    text: sampleDisplayText(random),
    frameSize,
    isCut: random.sampleBoolean(0.12),
    isBlank: random.sampleBoolean(0.015),
  });
}

function sampleFrameSize(random: Random): Size {
  const isAppCrop = random.sampleBoolean(0.8);
  const aspectRatio = isAppCrop ? random.sampleUniform(3.3, 3.7) : random.sampleLogUniform(1.9, 5);
  return { width: Math.round(FRAME_HEIGHT * aspectRatio), height: FRAME_HEIGHT };
}
