import { registerRootComponent } from 'expo';

import { createApp } from './src/create-app';
import { createPlatformServices } from './src/platform';

registerRootComponent(createApp(createPlatformServices()));
