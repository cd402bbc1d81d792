import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { BottomSheet } from '@/components/BottomSheet';
import { ScrollContent } from '@/components/ScrollContent';
import { useOpenSettings } from '@/hooks/useOpenSettings';

type Props = { onClose: () => void };

export function CameraPermissionSheet({ onClose }: Props) {
  const openSettings = useOpenSettings();
  return (
    <BottomSheet
      title="Camera access is off"
      onClose={onClose}
      footer={
        <>
          <ActionButton label="Stay in Manual" variant="secondary" onPress={onClose} />
          <ActionButton label="Open Settings" onPress={openSettings} />
        </>
      }
    >
      <ScrollContent>
        <AppText color="muted">
          Camera mode needs the camera to read the gallons on the pump. Pictures are not kept and
          never leave your phone.
        </AppText>
        <AppText color="muted">
          Allow the camera in Settings, or stay in Manual mode and type the gallons.
        </AppText>
      </ScrollContent>
    </BottomSheet>
  );
}
