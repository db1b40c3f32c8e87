import type { ScreenDefinition } from '../../navigation';

export const companyScreens: ScreenDefinition[] = [];
