import { BoxGeometry, Mesh, NeutralToneMapping, Scene as ThreeScene, WebGLRenderer } from 'three';

import type { CameraPose, ProfileHit, Scene, SceneMaterial, SceneMesh, Sunlight } from '../format';
import { createCameraRig } from './camera-rig';
import { createLighting } from './lighting';
import { createMaterialCache } from './material-cache';
import { createMeshLayer } from './mesh-layer';

const MAX_PIXEL_RATIO = 2;
const CAPTURE = { longSidePx: 1600, quality: 0.88 };
/** The sky is a box beyond the shader's SKY_DISTANCE, where every surface shows the panorama. */
const SKY_SIZE = 280;
const SKY_MATERIAL: SceneMaterial = {
  color: '#000000',
  metalness: 0,
  roughness: 1,
  opacity: 1,
  colorTexture: null,
  opacityTexture: null,
};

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
  const { sun, ...lighting } = createLighting();
  const materials = await createMaterialCache(lighting.uniforms);
  const renderer = new WebGLRenderer({ antialias: true });
  renderer.toneMapping = NeutralToneMapping;
  renderer.shadowMap.enabled = true;
  const canvas = renderer.domElement;
  canvas.style.cssText = 'position: absolute; inset: 0; width: 100%; height: 100%';
  container.append(canvas);

  const sceneLayer = createMeshLayer(materials);
  const highlightLayer = createMeshLayer(materials);
  // A negative size turns the faces inward.
  const sky = new Mesh(new BoxGeometry(-SKY_SIZE, SKY_SIZE, SKY_SIZE), materials.getMaterial(SKY_MATERIAL));
  sky.renderOrder = Number.MAX_SAFE_INTEGER;
  const world = new ThreeScene().add(sky, sceneLayer.group, highlightLayer.group, sun, sun.target);

  const { camera, ...rig } = createCameraRig(canvas, {
    onChange: requestFrame,
    onMove: () => listeners.onCameraMove?.(),
    onTap: (raycaster) => listeners.onProfileTap?.(sceneLayer.pickProfile(raycaster)),
  });
  let currentState: ViewerState | null = null;
  let frameRequestId = 0;
  let isFrameStale = false;

  function getSizePx(
    pixelRatio = Math.min(devicePixelRatio, MAX_PIXEL_RATIO),
  ): [width: number, height: number] {
    return [Math.round(container.clientWidth * pixelRatio), Math.round(container.clientHeight * pixelRatio)];
  }

  function drawFrame(pixelRatio?: number): void {
    const [width, height] = getSizePx(pixelRatio);
    if (currentState === null || width * height === 0) return;
    if (canvas.width !== width || canvas.height !== height) renderer.setSize(width, height, false);
    camera.aspect = width / height;
    camera.updateProjectionMatrix();
    sceneLayer.updateVisibility(camera.position);
    renderer.render(world, camera);
    isFrameStale = false;
  }

  function requestFrame(): void {
    isFrameStale = true;
    cancelAnimationFrame(frameRequestId);
    frameRequestId = requestAnimationFrame(() => drawFrame());
  }

  // An observer also reports the initial size, which may have been drawn already.
  const resizeObserver = new ResizeObserver(() => {
    const [width, height] = getSizePx();
    if (isFrameStale || canvas.width !== width || canvas.height !== height) requestFrame();
  });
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
      if (hasChanged('scene') || hasChanged('sunlight')) lighting.update(sunlight, scene.shadowBounds);
      if (hasChanged('camera') && pose !== null) rig.setPose(pose);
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
      for (const resource of [rig, materials, sky.geometry, sun, renderer]) resource.dispose();
      // This frees every buffer, and a browser allows only a few live contexts.
      renderer.forceContextLoss();
      canvas.remove();
    },
  };
}
