import type { ScreenDefinition } from '../../navigation';

export const billingScreens: ScreenDefinition[] = [];
