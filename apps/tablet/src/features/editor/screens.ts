import type { ScreenDefinition } from '../../navigation';

export const editorScreens: ScreenDefinition[] = [];
