import type { ScreenDefinition } from '../../navigation';

export const quotesScreens: ScreenDefinition[] = [];
