import type { ScreenDefinition } from '../../navigation';

export const galleryScreens: ScreenDefinition[] = [];
