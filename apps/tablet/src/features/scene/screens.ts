import type { ScreenDefinition } from '../../navigation';

export const sceneScreens: ScreenDefinition[] = [];
