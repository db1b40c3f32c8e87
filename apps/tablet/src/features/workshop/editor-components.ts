import { lazy } from 'react';

// These load with the editor's chunk. A static import would move the editor's controls into the first script.
export const MeasurementWorkspace = lazy(async () => ({
  default: (await import('../editor/project-editor-screen')).MeasurementWorkspace,
}));

export const SwatchPicker = lazy(async () => ({
  default: (await import('../editor/project-editor-screen')).SwatchPicker,
}));
