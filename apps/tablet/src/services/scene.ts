import type { SurfaceHit, TrackingState } from '@pergola/scene/ar';
import type { ArPlacement, Scene } from '@pergola/scene/format';
import type { ModelLinks } from '@pergola/scene/system-viewer';
import type { ViewerListeners, ViewerState } from '@pergola/scene/viewer';
import type { ComponentType, Ref } from 'react';

export interface CaptureHandle {
  /** What the view shows, as a JPEG of at most 1600 px. */
  captureImage(): Promise<Uint8Array>;
}

/** The view fills its parent, and handles rotate, pinch and pan itself. */
export interface SceneViewProps extends ViewerState, ViewerListeners {
  ref?: Ref<CaptureHandle>;
}

/** The session runs while the view is on screen, and pauses otherwise. */
export interface ArViewProps {
  scene: Scene;
  /** Null shows the camera alone. */
  placement: ArPlacement | null;
  /** Receives null when no surface has been detected under the tap. */
  onSurfaceTap(hit: SurfaceHit | null): void;
  onTrackingChange(state: TrackingState): void;
  /** Points from before the reset no longer match the world. */
  onSessionReset(): void;
  ref?: Ref<CaptureHandle>;
}

export interface ArCapabilities {
  isSupported: boolean;
  hasLidar: boolean;
}

/** AR inside the app. */
export interface ArSessionService {
  kind: 'session';
  getCapabilities(): Promise<ArCapabilities>;
  hasCameraPermission(): Promise<boolean>;
  requestCameraPermission(): Promise<boolean>;
  openSettings(): Promise<void>;
  ArView: ComponentType<ArViewProps>;
}

/** AR in the system's own viewer, which is all that a browser offers. */
export interface SystemViewerService {
  kind: 'system-viewer';
  getCapabilities(): Promise<ArCapabilities>;
  /** Must be called directly from a tap. */
  openModel(links: ModelLinks): void;
}

export interface SceneServices {
  /** Needs an error boundary above it. */
  SceneView: ComponentType<SceneViewProps>;
  ar: ArSessionService | SystemViewerService;
}
