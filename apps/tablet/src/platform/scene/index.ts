import type { SceneServices } from '../../services/scene';

export const sceneServices: SceneServices = {};
