import { useServices } from '@/contexts/ServicesContext';
import { showToast } from '@/utils/showToast';

/** Returns a handler that opens the system settings page with the camera permission. */
export function useOpenSettings(): () => void {
  const { camera } = useServices();
  return () => {
    camera.openSettings().catch(() => {
      showToast('error', "Couldn't open Settings", "Find DrawRate in your phone's Settings.");
    });
  };
}
