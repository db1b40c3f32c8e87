import { fitCamera, type ViewPreset } from '@pergola/scene/camera';
import type { Scene } from '@pergola/scene/format';
import { STUDIO_SUNLIGHT } from '@pergola/scene/sun';
import { createViewer } from '@pergola/scene/viewer';

import { preserveScrolling } from './preserve-scrolling';
import { queryElement } from './query-element';

async function fetchScene(scenePath: string): Promise<Scene> {
  const response = await fetch(scenePath);
  if (!response.ok) throw new Error(`The scene request failed with status ${response.status}`);
  return response.json();
}

/** Covers the viewer's drawing with the 3D view of the selected pergola. */
export async function startSceneView(form: HTMLFormElement, getScenePath: () => string): Promise<void> {
  const surface = queryElement('.viewer-surface', form);
  const viewer = await createViewer(surface, { onCameraMove: () => form.classList.add('has-moved') });
  let scene: Scene | null = null;

  function drawSelectedPreset(): void {
    if (scene === null) return;
    const preset = new FormData(form).get('preset') as ViewPreset;
    const camera = fitCamera(scene.bounds, preset, surface.clientWidth / surface.clientHeight);
    viewer.update({ scene, camera, highlight: null, sunlight: STUDIO_SUNLIGHT });
  }

  async function loadSelectedScene(): Promise<void> {
    form.classList.remove('has-scene');
    const scenePath = getScenePath();
    const loadedScene = await fetchScene(scenePath);
    // Another pergola was selected while this one loaded.
    if (scenePath !== getScenePath()) return;
    scene = loadedScene;
    drawSelectedPreset();
    form.classList.add('has-scene');
  }

  preserveScrolling(surface);
  // `click` rather than `change`, so that choosing the current preset again resets the camera.
  queryElement('.viewer-presets', form).addEventListener('click', drawSelectedPreset);
  queryElement('select', form).addEventListener('change', () => loadSelectedScene().catch(console.warn));
  await loadSelectedScene();
}
