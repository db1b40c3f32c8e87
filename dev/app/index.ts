import { createApp } from '@pergola/tablet/src/create-app';
import { createPlatformServices } from '@pergola/tablet/src/platform';
import { registerRootComponent } from 'expo';

import { addLocalStore } from './local-store';
import { addSimulatedYard } from './simulated-yard';

registerRootComponent(createApp(addLocalStore(addSimulatedYard(createPlatformServices()))));
