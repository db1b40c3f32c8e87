import type { ScreenDefinition } from '../../navigation';

export const catalogScreens: ScreenDefinition[] = [];
