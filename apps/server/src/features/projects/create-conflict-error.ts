import { ProblemError } from '@pergola/domain/problems';
import { redactProject, type Project, type ProjectConflict } from '@pergola/domain/projects';
import { sql } from 'kysely';

import type { MemberContext } from '../../http/handle';

/** The 409 for a stale write. It carries the current project, and who last changed each of its fields. */
export async function createConflictError(
  { transaction, member }: MemberContext,
  project: Project,
): Promise<ProblemError> {
  const { rows } = await sql<{ key: string; name: string }>`
    select editor.key, users.name
    from projects, jsonb_each_text(projects.field_editors) editor
    join users on users.id = editor.value::uuid
    where projects.id = ${project.id}`.execute(transaction);
  return new ProblemError('project-conflict', {
    project: redactProject(project, member.permissions),
    editorNames: Object.fromEntries(rows.map(({ key, name }) => [key, name])),
  } satisfies ProjectConflict);
}
