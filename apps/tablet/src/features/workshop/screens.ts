import type { ScreenDefinition } from '../../navigation';

export const workshopScreens: ScreenDefinition[] = [];
