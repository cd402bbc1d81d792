import { createContext, useState, type PropsWithChildren } from 'react';

import type { CameraControls } from '@/services/types';

import { useRequiredContext } from './useRequiredContext';

type CameraControlsContextValue = {
  controls: CameraControls;
  setControls: (controls: CameraControls) => void;
};

const CameraControlsContext = createContext<CameraControlsContextValue | null>(null);

/** Carries the torch and the zoom step from one preview to the next, until the app closes. */
export function CameraControlsProvider({ children }: PropsWithChildren) {
  const [controls, setControls] = useState<CameraControls>({ isTorchOn: false, zoomStep: 'wide' });
  return (
    <CameraControlsContext value={{ controls, setControls }}>{children}</CameraControlsContext>
  );
}

export function useCameraControls(): CameraControlsContextValue {
  return useRequiredContext(CameraControlsContext, 'CameraControlsProvider');
}
