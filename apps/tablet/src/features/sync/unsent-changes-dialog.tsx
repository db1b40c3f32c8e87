import { getErrorMessage } from '@pergola/domain/problems';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useState, type ReactNode } from 'react';

import { getChangeError } from '../../sync/get-change-error';
import type { UnsentChange } from '../../sync/sync-view';
import { Dialog, Icon, ListRow, Notice, Panel, Text, useLanguage, useTexts } from '../../ui';
import { changeTexts } from './change-texts';
import { ConflictTable } from './conflict-table';
import { describeChange } from './describe-change';
import { FailureActions } from './failure-actions';
import { useUnsentChanges } from './sync-context';
import { useDescriptionContext } from './use-description-context';

function getChangeKey({ kind, id }: UnsentChange): string {
  return `${kind}/${id}`;
}

function FailureDetails({ change }: { change: UnsentChange }): ReactNode {
  const language = useLanguage();
  const { title, subtitle } = describeChange(change, useDescriptionContext());
  return (
    <>
      <Notice tone="danger" title={title} message={getErrorMessage(getChangeError(change), language)} />
      {change.kind === 'project' && change.failure?.kind === 'conflict' ? (
        <ConflictTable entry={change.entry} conflict={change.failure} />
      ) : (
        subtitle !== undefined && <Text selectable>{subtitle}</Text>
      )}
    </>
  );
}

function ChangeRow({ change, onSelect }: { change: UnsentChange; onSelect: () => void }): ReactNode {
  const language = useLanguage();
  const { title, subtitle } = describeChange(change, useDescriptionContext());
  const error = getChangeError(change);
  if (error === null) return <ListRow icon={CloudUpload} title={title} subtitle={subtitle} />;
  return (
    <ListRow
      leading={<Icon source={CircleAlert} color="danger" />}
      title={title}
      subtitle={getErrorMessage(error, language)}
      onPress={onSelect}
    />
  );
}

/** Lists the unsent changes. One failed change at a time is shown in full, with the ways to resolve it. */
export function UnsentChangesDialog({ onClose }: { onClose: () => void }): ReactNode {
  const t = useTexts(changeTexts);
  const changes = useUnsentChanges();
  const failedChanges = changes.filter((change) => getChangeError(change) !== null);
  // The next failure is not selected automatically, so a double tap cannot resolve it unseen.
  const [selectedKey, setSelectedKey] = useState(failedChanges.map(getChangeKey)[0]);
  const selectedChange = failedChanges.find((change) => getChangeKey(change) === selectedKey);
  const otherChanges = changes.filter((change) => change !== selectedChange);
  return (
    <Dialog
      title={t('title')}
      onClose={onClose}
      actions={selectedChange?.failure && <FailureActions key={selectedKey} change={selectedChange} />}
    >
      {selectedChange && <FailureDetails change={selectedChange} />}
      {failedChanges.length === 0 && <Text color="textMuted">{t('waitingHint')}</Text>}
      {otherChanges.length > 0 && (
        <Panel isList>
          {otherChanges.map((change) => (
            <ChangeRow
              key={getChangeKey(change)}
              change={change}
              onSelect={() => setSelectedKey(getChangeKey(change))}
            />
          ))}
        </Panel>
      )}
    </Dialog>
  );
}
