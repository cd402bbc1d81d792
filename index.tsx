import { registerRootComponent } from 'expo';

import { createDeviceServices } from '@/services/createDeviceServices';

import { App } from './App';

registerRootComponent(() => <App createServices={createDeviceServices} />);
