import { commonTexts, defineTexts } from '@pergola/locale';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, ErrorNotice, Notice, Row, Stack, useTexts } from '../../ui';
import { OfflineNotice } from '../requests/offline-reason';

const texts = defineTexts({
  invalidFields: { en: 'Correct the marked fields, then save.', he: 'תקנו את השדות המסומנים ושמרו.' },
});

interface SaveActionsProps {
  error: unknown;
  hasInvalidFields?: boolean;
  /** Adds a dialog's Cancel button. */
  onCancel?: () => void;
  /** Shown at the start of the row, away from the other buttons. */
  destructiveAction?: ReactNode;
  children: ReactNode;
}

/** A form's buttons, with the reason that a save failed or is disabled. Both stay in sight as the form scrolls. */
export function SaveActions({
  error,
  hasInvalidFields,
  onCancel,
  destructiveAction,
  children,
}: SaveActionsProps): ReactNode {
  const t = useTexts(texts);
  const tCommon = useTexts(commonTexts);
  return (
    <Stack gap="sm" style={styles.actions}>
      <OfflineNotice />
      <ErrorNotice error={error} />
      {hasInvalidFields && <Notice tone="danger" message={t('invalidFields')} />}
      <Row gap="sm" justify="flex-end">
        {destructiveAction ? <Row grow>{destructiveAction}</Row> : null}
        {onCancel && <Button label={tCommon('cancel')} variant="plain" onPress={onCancel} />}
        {children}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({ actions: { width: '100%' } });
