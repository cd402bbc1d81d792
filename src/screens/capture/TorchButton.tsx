import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';

import { IconButton } from '@/components/IconButton';
import { useCameraControls } from '@/contexts/CameraControlsContext';

export function TorchButton() {
  const { controls, setControls } = useCameraControls();
  const { isTorchOn } = controls;
  return (
    <IconButton
      label={isTorchOn ? 'Turn flashlight off' : 'Turn flashlight on'}
      icon={isTorchOn ? FlashlightOff : Flashlight}
      color={isTorchOn ? 'amber' : 'text'}
      onPress={() => setControls({ ...controls, isTorchOn: !isTorchOn })}
    />
  );
}
