import type { ScreenDefinition } from '../../navigation';

export const teamScreens: ScreenDefinition[] = [];
