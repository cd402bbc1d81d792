import { useState } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';

import { SegmentedControl } from '@/components/SegmentedControl';
import { Viewfinder } from '@/components/Viewfinder';
import { useCameraControls } from '@/contexts/CameraControlsContext';
import { FRAMING_BOX } from '@/domain/framing';
import { hasGallonsPrecision } from '@/domain/recognition';
import type { ColorToken } from '@/theme';

import type { TotalCapture } from './useTotalCapture';

const HINTS = {
  start: 'Let the pump reset, then frame the gallons',
  stop: 'Frame the gallons and hold still',
};

const ZOOM_STEPS = ['wide', 'close'] as const;
const ZOOM_LABELS = { wide: 'Wide', close: 'Close' };

/** The height that the hint needs above the framing box, and the zoom control below it. */
const CONTROL_HEIGHT_DP = 62;

function getBoxColor({ search, isUnreadable, isEdited }: TotalCapture): ColorToken {
  if (search.result && !isEdited) return hasGallonsPrecision(search.result) ? 'green' : 'amber';
  return isUnreadable ? 'amber' : 'text';
}

type Props = { capture: TotalCapture };

/** Takes the free height, and drops its hint and zoom control when the keyboard leaves no room. */
export function CaptureViewfinder({ capture }: Props) {
  const { preview, cameraStatus, hasCameraFault, search, isEdited } = capture;
  const { controls, setControls } = useCameraControls();
  const [canFitControls, setCanFitControls] = useState(true);
  const areControlsVisible = canFitControls && !hasCameraFault;
  const isAiming = !hasCameraFault && !isEdited && !search.result;

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const boxHeight = (layout.width * FRAMING_BOX.widthRatio) / FRAMING_BOX.aspectRatio;
    setCanFitControls(layout.height >= boxHeight + 2 * CONTROL_HEIGHT_DP);
  }

  return (
    <View
      className={isAiming ? 'min-h-[200px] grow' : 'min-h-[104px] grow'}
      onLayout={handleLayout}
    >
      <Viewfinder
        preview={preview}
        cameraStatus={cameraStatus}
        boxColor={getBoxColor(capture)}
        hint={areControlsVisible ? HINTS[search.kind] : undefined}
      >
        {areControlsVisible && (
          <SegmentedControl
            label="Zoom"
            isLabelVisible={false}
            options={ZOOM_STEPS}
            selectedOption={controls.zoomStep}
            className="mb-2 min-w-40"
            formatOption={(zoomStep) => ZOOM_LABELS[zoomStep]}
            onSelect={(zoomStep) => setControls({ ...controls, zoomStep })}
          />
        )}
      </Viewfinder>
    </View>
  );
}
