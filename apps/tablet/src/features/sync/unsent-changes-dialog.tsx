import type { ReactNode } from 'react';

import { getChangeError } from '../../sync/get-change-error';
import type { UnsentChange } from '../../sync/sync-view';
import { Dialog, ListRow, Panel, Text, useTexts } from '../../ui';
import { changeTexts } from './change-texts';
import { describeChange } from './describe-change';
import { FailedChangePanel } from './failed-change-panel';
import { useDescriptionContext } from './use-description-context';

export function UnsentChangesDialog({
  changes,
  onClose,
}: {
  changes: UnsentChange[];
  onClose: () => void;
}): ReactNode {
  const t = useTexts(changeTexts);
  const context = useDescriptionContext();
  const failedChanges = changes.filter((change) => getChangeError(change) !== null);
  const waitingChanges = changes.filter((change) => getChangeError(change) === null);
  return (
    <Dialog title={t('title')} onClose={onClose}>
      {failedChanges.map((change) => (
        <FailedChangePanel key={`${change.kind}/${change.id}`} change={change} />
      ))}
      {waitingChanges.length > 0 && (
        <>
          <Text color="textMuted">{t('waitingHint')}</Text>
          <Panel isList>
            {waitingChanges.map((change) => (
              <ListRow key={`${change.kind}/${change.id}`} {...describeChange(change, context)} />
            ))}
          </Panel>
        </>
      )}
    </Dialog>
  );
}
