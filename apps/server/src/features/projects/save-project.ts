import {
  getChanges,
  getFieldKey,
  listChangedFields,
  type Project,
  type ProjectChanges,
} from '@pergola/domain/projects';
import { sql, type UpdateObject } from 'kysely';

import type { Tables } from '../../db/tables';
import type { ActorContext } from '../actor';
import { PROJECT_COLUMNS } from './load-project';
import { getIndexedText } from './search-text';

/** Writes `columns` as the next version of a locked project. */
export function saveVersion(
  { transaction, now }: ActorContext,
  project: Project,
  columns: UpdateObject<Tables, 'projects'>,
): Promise<Project> {
  return transaction
    .updateTable('projects')
    .set({ ...columns, version: project.version + 1, updatedAt: now.toISOString() })
    .where('companyId', '=', project.companyId)
    .where('id', '=', project.id)
    .returning(PROJECT_COLUMNS)
    .executeTakeFirstOrThrow();
}

/** Writes `changes` as the next version of a locked project, and records who changed each field. */
export function saveContent(
  context: ActorContext,
  project: Project,
  changes: ProjectChanges,
): Promise<Project> {
  const content = { ...project, ...changes };
  const { designs, adjustments, ...details } = getChanges(project, content);
  const editors = Object.fromEntries(
    listChangedFields(project, content).map((field) => [getFieldKey(field), context.member.userId]),
  );
  return saveVersion(context, project, {
    ...details,
    designs: designs && JSON.stringify(designs),
    adjustments: adjustments && JSON.stringify(adjustments),
    searchText: getIndexedText(content),
    fieldEditors: sql`jsonb_strip_nulls(field_editors || ${JSON.stringify(editors)}::jsonb)`,
  });
}
