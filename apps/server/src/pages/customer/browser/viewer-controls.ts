import { detectSystemViewer, openSystemViewer } from '@pergola/scene/system-viewer';

import type { DesignSources } from '../design-sources';
import { queryElement } from './query-element';

/** Choosing a pergola and AR work at once. three.js is downloaded only after the rest of the page. */
export function initializeViewer(form: HTMLFormElement): void {
  const sources: DesignSources[] = JSON.parse(String(form.dataset.sources));
  const designSelect = queryElement<HTMLSelectElement>('select', form);
  const getSelectedSources = (): DesignSources => sources[designSelect.selectedIndex] as DesignSources;

  designSelect.addEventListener('change', () => {
    queryElement<HTMLImageElement>('.viewer-poster', form).src = getSelectedSources().posterPath;
  });

  queryElement('.viewer-ar', form).addEventListener('click', () => {
    if (detectSystemViewer() === null) queryElement<HTMLDialogElement>('#qr-dialog').showModal();
    else openSystemViewer(getSelectedSources());
  });

  addEventListener('load', () => {
    // Without WebGL or a connection, the drawing stays.
    import('./scene-view')
      .then(({ startSceneView }) => startSceneView(form, () => getSelectedSources().scenePath))
      .catch(console.warn);
  });
}
