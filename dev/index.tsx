import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import type { Services } from '@/services/types';

import { App } from '../App';
import { ignoreRetargetedClicks } from './ignoreRetargetedClicks';

// Each module is loaded on its own platform only: both use APIs that the other platform lacks.
async function createServices(): Promise<Services> {
  if (Platform.OS === 'web') {
    const { createPreviewServices } = await import('./createPreviewServices');
    return createPreviewServices();
  }
  const { createDeviceServices } = await import('@/services/createDeviceServices');
  return createDeviceServices();
}

if (Platform.OS === 'web') ignoreRetargetedClicks();
registerRootComponent(() => <App createServices={createServices} />);
