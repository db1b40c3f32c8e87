import { ProblemError } from '@pergola/domain/problems';
import { assembleProject, type Assembly } from '@pergola/engine';

import type { ActorContext } from '../actor';
import { loadCatalog } from '../catalog/load-price-list';
import { loadProject } from '../projects/load-project';

export interface DesignKey {
  projectId: string;
  designId: string;
}

export async function loadAssembly(
  context: ActorContext,
  { projectId, designId }: DesignKey,
): Promise<Assembly> {
  const project = await loadProject(context, projectId);
  const designs = project.designs.filter(({ id }) => id === designId);
  const [assembly] = assembleProject(designs, await loadCatalog(context)).assemblies;
  if (assembly === undefined) throw new ProblemError('not-found');
  if (assembly.parts.length === 0) throw new ProblemError('nothing-to-show');
  return assembly;
}
