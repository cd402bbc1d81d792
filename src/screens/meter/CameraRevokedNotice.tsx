import CameraOff from 'lucide-react-native/icons/camera-off';

import { Notice } from '@/components/Notice';
import { ShortcutChip } from '@/components/ShortcutChip';
import { useOpenSettings } from '@/hooks/useOpenSettings';

/** Not a sheet: a revocation is detected without a tap, when another sheet may be open. */
export function CameraRevokedNotice() {
  const openSettings = useOpenSettings();
  return (
    <Notice
      variant="warning"
      icon={CameraOff}
      title="Camera access is off"
      message="DrawRate switched to Manual mode. Allow the camera in Settings to read the pump again."
    >
      <ShortcutChip label="Open Settings" onPress={openSettings} />
    </Notice>
  );
}
