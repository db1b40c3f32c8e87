import { planMaterial, type CuttingTask, type MaterialPlan } from '@pergola/domain/workshop';

export { renderBatchHtml, renderWorkOrderHtml, writeWorkOrderDxf } from '@pergola/documents/production';

/** `progress` is backed by shared memory. Its one element receives the fraction of the work that is done. */
export function optimiseMaterial({
  task,
  progress,
}: {
  task: CuttingTask;
  progress: Float32Array;
}): MaterialPlan {
  return planMaterial(task, (fraction) => progress.fill(fraction));
}
