import { defineTexts } from '@pergola/locale';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ErrorNotice, Notice, Row, Stack, useTexts } from '../../ui';
import { OfflineNotice } from './offline-notice';

const texts = defineTexts({
  invalidFields: { en: 'Correct the marked fields, then save.', he: 'תקנו את השדות המסומנים ושמרו.' },
});

interface SaveActionsProps {
  error: unknown;
  hasInvalidFields?: boolean;
  children: ReactNode;
}

/** A form's buttons, with the reason that a save failed or is disabled. Both stay in sight as the form scrolls. */
export function SaveActions({ error, hasInvalidFields, children }: SaveActionsProps): ReactNode {
  const t = useTexts(texts);
  return (
    <Stack gap="sm" style={styles.actions}>
      <OfflineNotice />
      <ErrorNotice error={error} />
      {hasInvalidFields && <Notice tone="danger" message={t('invalidFields')} />}
      <Row gap="sm" justify="flex-end">
        {children}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({ actions: { width: '100%' } });
