import type { ScreenDefinition } from '../../navigation';

export const boqScreens: ScreenDefinition[] = [];
