import type { ScreenDefinition } from '../../navigation';

export const projectsScreens: ScreenDefinition[] = [];
