import { commonTexts } from '@pergola/locale';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import { Badge, ErrorNotice, Row, Stack, useLayout, useTexts } from '../../ui';
import { useIsOnline } from '../sync';
import { RequestButton } from './request-button';

interface SaveBarProps {
  request: { isPending: boolean; isSuccess: boolean; error: unknown };
  hasUnsavedChanges: boolean;
  onSave: () => void;
}

/** The footer of a settings form, which saves only with a connection. */
export function SaveBar({ request, hasUnsavedChanges, onSave }: SaveBarProps): ReactNode {
  const t = useTexts(commonTexts);
  const { isPhone } = useLayout();
  const isOnline = useIsOnline();
  return (
    <Stack gap="sm">
      <ErrorNotice error={request.error} />
      <Row justify="flex-end">
        {!isOnline && <Badge tone="warning" label={t('needsConnection')} />}
        {request.isSuccess && !hasUnsavedChanges && (
          <Row role="alert">
            <Badge tone="success" icon={Check} label={t('saved')} />
          </Row>
        )}
        <RequestButton
          variant="primary"
          label={t('save')}
          grow={isPhone}
          isBusy={request.isPending}
          onPress={onSave}
        />
      </Row>
    </Stack>
  );
}
