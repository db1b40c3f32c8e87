import { listChangedFields } from '@pergola/domain/projects';
import { isolateText } from '@pergola/locale';

import { getNextWrite } from '../../sync/pending-project';
import type { UnsentChange } from '../../sync/sync-view';
import { changeTexts } from './change-texts';
import { describeFieldValue, getFieldLabel } from './describe-field';
import type { DescriptionContext } from './use-description-context';

/** The name of the changed thing, and what the user did to it. */
export function describeChange(
  change: UnsentChange,
  context: DescriptionContext,
): { title: string; subtitle?: string } {
  if (change.kind === 'calls') return { title: change.queue.label[context.language] };

  const { base, local } = change.entry;
  const title = isolateText(local.name);
  const writeType = getNextWrite(change.entry)?.type ?? 'update';
  if (writeType !== 'update') return { title, subtitle: changeTexts[context.language](writeType) };
  const lines = listChangedFields(base, local).map(
    (field) =>
      `${getFieldLabel(field, [local, base], context)}: ${describeFieldValue(field, local, context)}`,
  );
  return { title, subtitle: lines.join('\n') };
}
