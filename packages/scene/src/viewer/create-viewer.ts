import { Color, Fog, NeutralToneMapping, Scene as ThreeScene, WebGLRenderer } from 'three';

import type { CameraPose, ProfileHit, Scene, SceneMesh, Sunlight } from '../format';
import { createCameraRig } from './camera-rig';
import { aimSun, createSkyTexture, createSun } from './lighting';
import { createMaterialCache } from './material-cache';
import { createMeshLayer } from './mesh-layer';

const MAX_PIXEL_RATIO = 2;
const EXPOSURE = 1.14;
const CAPTURE = { longSidePx: 1600, quality: 0.88 };
/** Metres behind the pergola over which the ground fades into the background. */
const FOG_DEPTH = { near: 6, far: 50 };

export interface ViewerState {
  scene: Scene;
  /** Drawn over the scene, and replaced without rebuilding it. */
  highlight: SceneMesh | null;
  sunlight: Sunlight;
  /** Null leaves the camera where the user has moved it. */
  camera: CameraPose | null;
}

export interface ViewerListeners {
  /** Receives null for a tap beside every profile. */
  onProfileTap?(hit: ProfileHit | null): void;
  onCameraMove?(): void;
}

export interface Viewer {
  /** Applies the fields whose identity has changed, and draws one frame. */
  update(state: ViewerState): void;
  /** The current view as a JPEG. */
  captureImage(): Promise<Uint8Array>;
  dispose(): void;
}

/** Adds a canvas that fills `container`. It draws only after a change. Rejects when WebGL is unavailable. */
export async function createViewer(container: HTMLElement, listeners: ViewerListeners = {}): Promise<Viewer> {
  const materials = await createMaterialCache();
  const renderer = new WebGLRenderer({ antialias: true });
  renderer.toneMapping = NeutralToneMapping;
  renderer.toneMappingExposure = EXPOSURE;
  renderer.shadowMap.enabled = true;
  const canvas = renderer.domElement;
  canvas.style.cssText = 'position: absolute; inset: 0; width: 100%; height: 100%';
  container.append(canvas);

  const sceneLayer = createMeshLayer(materials);
  const highlightLayer = createMeshLayer(materials);
  const sun = createSun();
  const sky = createSkyTexture();
  const fog = new Fog(new Color());
  const world = Object.assign(new ThreeScene(), { environment: sky, fog, background: fog.color });
  world.add(sceneLayer.group, highlightLayer.group, sun, sun.target);

  const { camera, ...rig } = createCameraRig(canvas, {
    onChange: requestFrame,
    onMove: () => listeners.onCameraMove?.(),
    onTap: (raycaster) => listeners.onProfileTap?.(sceneLayer.pickProfile(raycaster)),
  });
  let currentState: ViewerState | null = null;
  let frameRequestId = 0;

  function drawFrame(pixelRatio: number): void {
    const width = Math.round(container.clientWidth * pixelRatio);
    const height = Math.round(container.clientHeight * pixelRatio);
    if (currentState === null || width * height === 0) return;
    if (canvas.width !== width || canvas.height !== height) renderer.setSize(width, height, false);
    camera.aspect = width / height;
    camera.updateProjectionMatrix();
    fog.near = camera.position.length() + FOG_DEPTH.near;
    fog.far = camera.position.length() + FOG_DEPTH.far;
    sceneLayer.updateVisibility(camera.position);
    renderer.render(world, camera);
  }

  function requestFrame(): void {
    cancelAnimationFrame(frameRequestId);
    frameRequestId = requestAnimationFrame(() => drawFrame(Math.min(devicePixelRatio, MAX_PIXEL_RATIO)));
  }

  const resizeObserver = new ResizeObserver(requestFrame);
  resizeObserver.observe(container);
  canvas.addEventListener('webglcontextrestored', () => {
    sun.shadow.needsUpdate = true;
    requestFrame();
  });

  return {
    update(state) {
      const { scene, highlight, sunlight, camera: pose } = state;
      const hasChanged = (key: keyof ViewerState): boolean => state[key] !== currentState?.[key];
      if (!(['scene', 'highlight', 'sunlight', 'camera'] as const).some(hasChanged)) return;
      if (hasChanged('scene')) sceneLayer.setMeshes(scene.meshes);
      if (hasChanged('highlight')) highlightLayer.setMeshes(highlight ? [highlight] : []);
      if (hasChanged('scene') || hasChanged('sunlight')) aimSun(sun, sunlight, scene.shadowBounds);
      if (hasChanged('camera') && pose !== null) rig.setPose(pose);
      fog.color.set(scene.backgroundColor);
      currentState = state;
      requestFrame();
    },

    async captureImage() {
      drawFrame(CAPTURE.longSidePx / Math.max(container.clientWidth, container.clientHeight));
      const blob = await new Promise<Blob | null>((resolve) =>
        canvas.toBlob(resolve, 'image/jpeg', CAPTURE.quality),
      );
      requestFrame();
      if (blob === null) throw new Error('canvas.toBlob returned null');
      return new Uint8Array(await blob.arrayBuffer());
    },

    dispose() {
      cancelAnimationFrame(frameRequestId);
      resizeObserver.disconnect();
      for (const resource of [rig, materials, sky, sun, renderer]) resource.dispose();
      // This frees every buffer, and a browser allows only a few live contexts.
      renderer.forceContextLoss();
      canvas.remove();
    },
  };
}
