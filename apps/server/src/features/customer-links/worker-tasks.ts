import type { FileContent } from '@pergola/api';
import type { DrawingName } from '@pergola/api/routes/customer-links';
import { html } from '@pergola/documents/html';
import { createDrawingBlock } from '@pergola/documents/page';
import { layOutAxonometric } from '@pergola/documents/picture';
import { layOutPlan } from '@pergola/documents/plan';
import type { Assembly } from '@pergola/engine';
import { buildScene } from '@pergola/scene/build';

const DRAWING_VIEWPORT = { width: 400, height: 300, fontSize: 14 };
/** A scene is in metres, so this keeps a tenth of a millimetre. */
const SCENE_DECIMAL_PLACES = 4;

export function renderDrawingFile({
  assembly,
  drawingName,
}: {
  assembly: Assembly;
  drawingName: DrawingName;
}): FileContent {
  const { width, height } = DRAWING_VIEWPORT;
  const drawing =
    drawingName === 'plan' ? layOutPlan(assembly, DRAWING_VIEWPORT) : layOutAxonometric(assembly, width);
  const svg = html`<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}" font-family="sans-serif">
    ${createDrawingBlock(drawing, DRAWING_VIEWPORT).markup}
  </svg>`;
  return { bytes: Buffer.from(String(svg)), contentType: 'image/svg+xml' };
}

/** The scene without the workshop's part marks and catalog codes. */
export function renderSceneFile(assembly: Assembly): FileContent {
  const scene = buildScene(assembly, { surroundings: 'terrace' });
  const meshes = scene.meshes.map((mesh) => ({
    ...mesh,
    rows: mesh.rows.map((row) => ({ ...row, mark: null, code: null })),
  }));
  const json = JSON.stringify({ ...scene, meshes }, (_key, value: unknown) =>
    typeof value === 'number' ? Number(value.toFixed(SCENE_DECIMAL_PLACES)) : value,
  );
  return { bytes: Buffer.from(json), contentType: 'application/json' };
}
