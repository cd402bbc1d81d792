import { Notice } from '@/components/Notice';
import { ShortcutChip } from '@/components/ShortcutChip';
import { hasGallonsPrecision } from '@/domain/recognition';
import { hasOverrun } from '@/domain/totalSearch';
import { useOpenSettings } from '@/hooks/useOpenSettings';

import type { TotalCapture } from './useTotalCapture';

type Props = { capture: TotalCapture };

/** Shows the most important problem with the capture, if there is one. */
export function CaptureNotice({ capture }: Props) {
  const { cameraStatus, search, isUnreadable } = capture;
  const openSettings = useOpenSettings();

  if (cameraStatus === 'denied') {
    return (
      <Notice variant="warning" title="Camera access is off — type the total.">
        <ShortcutChip label="Open Settings" onPress={openSettings} />
      </Notice>
    );
  }
  if (cameraStatus === 'failed') {
    return (
      <Notice
        variant="warning"
        title="Couldn't start the camera — type the total."
        message="Tap Retake to try the camera again."
      />
    );
  }
  if (hasOverrun(search)) {
    return (
      <Notice
        variant="warning"
        title="The pump ran on after Stop"
        message="Type the total it showed at Stop, or time the draw again."
      />
    );
  }
  if (isUnreadable) {
    return <Notice variant="warning" title="Couldn't read the display — type the total." />;
  }
  if (search.result && !hasGallonsPrecision(search.result)) {
    return (
      <Notice
        variant="warning"
        title="Check that this is the gallons row, not the price."
        message="Gallons usually show three decimals."
      />
    );
  }
  return null;
}
