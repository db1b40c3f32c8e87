import { companyRoutes, MAX_LOGO_SIZE_PX } from '@pergola/api/routes/company';
import { useMutation } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { useServices } from '../../services';
import { ErrorNotice, IconButton, Row, Stack, Text, useTexts } from '../../ui';
import { RequestButton } from '../requests/request-button';
import { useSession } from '../session';
import { useIsOnline } from '../sync';
import { CompanyLogo } from './company-logo';
import { companyTexts } from './company-texts';

export function LogoPicker(): ReactNode {
  const t = useTexts(companyTexts);
  const { picker } = useServices();
  const { api, company, refreshAccount } = useSession();
  const isOnline = useIsOnline();
  const hasLogo = company.logoUrl !== null;

  const upload = useMutation({
    async mutationFn() {
      const image = await picker.pickImage({ maxSizePx: MAX_LOGO_SIZE_PX, format: 'png' });
      if (image !== null) await api.call(companyRoutes.uploadLogo, { file: image.bytes });
    },
    onSuccess: refreshAccount,
  });
  const removal = useMutation({
    mutationFn: () => api.call(companyRoutes.removeLogo),
    onSuccess: refreshAccount,
  });

  return (
    <Stack>
      <Row gap="lg">
        <CompanyLogo isLarge />
        <Stack gap="sm" grow>
          <Row gap="xs" wrap>
            <RequestButton
              label={t(hasLogo ? 'replaceLogo' : 'addLogo')}
              isBusy={upload.isPending}
              onPress={upload.mutate}
            />
            {hasLogo && (
              <IconButton
                icon={Trash}
                label={t('removeLogo')}
                disabled={!isOnline}
                isBusy={removal.isPending}
                onPress={removal.mutate}
              />
            )}
          </Row>
          <Text variant="caption" color="textMuted">
            {t('logoHint')}
          </Text>
        </Stack>
      </Row>
      <ErrorNotice error={upload.error ?? removal.error} />
    </Stack>
  );
}
