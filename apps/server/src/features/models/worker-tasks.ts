import type { ModelFileName } from '@pergola/api/routes/models';
import type { Assembly } from '@pergola/engine';
import { buildScene } from '@pergola/scene/build';
import { exportGlb, exportUsdz, GLB_CONTENT_TYPE, USDZ_CONTENT_TYPE } from '@pergola/scene/export';
import type { FileContent } from '@pergola/api';

export async function exportModel({
  assembly,
  fileName,
}: {
  assembly: Assembly;
  fileName: ModelFileName;
}): Promise<FileContent> {
  // Closed louvers keep the model within the assembly's own bounds.
  const scene = buildScene(assembly, { surroundings: 'none', bladeAngleDeg: 0 });
  return fileName === 'pergola.glb'
    ? { bytes: await exportGlb(scene), contentType: GLB_CONTENT_TYPE }
    : { bytes: exportUsdz(scene), contentType: USDZ_CONTENT_TYPE };
}
