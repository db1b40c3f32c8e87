import type { ProjectPlans } from '@pergola/documents/workshop';
import { ProblemError } from '@pergola/domain/problems';
import { assembleProject } from '@pergola/engine';

import type { MemberContext } from '../../http/handle';
import { loadCatalog } from '../catalog/load-price-list';
import { loadCompany } from '../company/load-company';
import { loadProject } from '../projects/load-project';

/** Refuses a project with design problems, because its cut list would lack parts. */
export async function loadProjectPlans(
  context: MemberContext,
  projectId: string,
): Promise<Omit<ProjectPlans, 'language'>> {
  const project = await loadProject(context, projectId);
  const assembledProject = assembleProject(project.designs, await loadCatalog(context));
  if (assembledProject.problems.length > 0) throw new ProblemError('plans-blocked');
  const company = await loadCompany(context);
  return { project, assembledProject, company, now: context.now };
}
