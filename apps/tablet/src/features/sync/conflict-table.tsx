import {
  getFieldKey,
  listChangedFields,
  type ChangedField,
  type ProjectContent,
} from '@pergola/domain/projects';
import { isolateText } from '@pergola/locale';
import type { ReactNode } from 'react';

import type { Conflict, PendingProject } from '../../sync/records';
import { createStyles, RADIUS, Row, Stack, Text, useTexts } from '../../ui';
import { changeTexts } from './change-texts';
import { describeFieldValue, getFieldLabel } from './describe-field';
import { useDescriptionContext } from './use-description-context';

/** The key under which `version` has changed `field`, or a part of it, since `base`. */
function findChangedKey(
  field: ChangedField,
  base: ProjectContent,
  version: ProjectContent,
): string | undefined {
  const fieldKey = getFieldKey(field);
  return listChangedFields(base, version)
    .map(getFieldKey)
    .find((key) => key === fieldKey || key.startsWith(`${fieldKey}/`));
}

function VersionCell({ value, attribution }: { value: string; attribution: string | null }): ReactNode {
  const styles = useStyles();
  return (
    <Stack gap="none" padding="sm" grow style={[styles.cell, attribution !== null && styles.changedCell]}>
      <Text selectable>{value}</Text>
      {attribution !== null && (
        <Text variant="caption" color="warning">
          {attribution}
        </Text>
      )}
    </Stack>
  );
}

/** Both versions of each differing field, and who changed it. */
export function ConflictTable({
  entry: { base, local },
  conflict,
}: {
  entry: PendingProject;
  conflict: Conflict;
}): ReactNode {
  const t = useTexts(changeTexts);
  const context = useDescriptionContext();
  const remote = conflict.project;

  // An override that was only confirmed differs in no value that is shown.
  const rows = listChangedFields(local, remote)
    .map((field) => ({
      field,
      localValue: describeFieldValue(field, local, context),
      remoteValue: describeFieldValue(field, remote, context),
    }))
    .filter(({ localValue, remoteValue }) => localValue !== remoteValue);

  function getRemoteAttribution(field: ChangedField): string | null {
    const changedKey = findChangedKey(field, base, remote);
    if (changedKey === undefined) return null;
    const name = conflict.editorNames[changedKey];
    return name === undefined ? t('changedOnServer') : t('changedBy', { name: isolateText(name) });
  }

  return (
    // It takes the focus so that a keyboard can scroll it.
    <Stack tabIndex={0}>
      <Text variant="caption" color="textMuted">
        {t('conflictHint')}
      </Text>
      <Row gap="sm">
        <Text variant="strong" grow>
          {t('localVersion')}
        </Text>
        <Text variant="strong" grow>
          {t('remoteVersion')}
        </Text>
      </Row>
      {rows.map(({ field, localValue, remoteValue }) => (
        <Stack key={getFieldKey(field)} gap="xs" testID="conflict-field">
          <Text variant="label" color="textMuted">
            {getFieldLabel(field, [local, remote], context)}
          </Text>
          <Row gap="sm" align="stretch">
            <VersionCell
              value={localValue}
              attribution={findChangedKey(field, base, local) === undefined ? null : t('changedByYou')}
            />
            <VersionCell value={remoteValue} attribution={getRemoteAttribution(field)} />
          </Row>
        </Stack>
      ))}
    </Stack>
  );
}

const useStyles = createStyles((colors) => ({
  cell: { borderRadius: RADIUS.control, backgroundColor: colors.background },
  changedCell: { backgroundColor: colors.warningSoft },
}));
