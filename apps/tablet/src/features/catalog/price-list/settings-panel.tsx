import type { CatalogSettings } from '@pergola/engine';
import { commonTexts, unitTerms } from '@pergola/locale';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';

import { IconButton, Panel, Stack, useLanguage, ValueRow } from '../../../ui';
import { usePermission } from '../../session';
import { SettingsDialog } from './settings-dialog';
import { priceListTexts } from './texts';

export function SettingsPanel({ settings }: { settings: CatalogSettings }): ReactNode {
  const language = useLanguage();
  const t = priceListTexts[language];
  const canEdit = usePermission('boq.pricelist');
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Panel
      title={t('settings')}
      action={
        canEdit && (
          <IconButton
            variant="link"
            icon={Pencil}
            label={`${commonTexts[language]('edit')}: ${t('settings')}`}
            onPress={() => setIsEditing(true)}
          />
        )
      }
    >
      <Stack gap="xs">
        <ValueRow label={t('endTrimMm')} value={`${settings.endTrimMm} ${commonTexts[language]('mm')}`} />
        <ValueRow
          label={t('permitMaxAreaM2')}
          value={`${settings.permitMaxAreaM2} ${unitTerms[language]('m2')}`}
        />
        <ValueRow label={t('permitMinOpenPct')} value={`${settings.permitMinOpenPct}%`} />
      </Stack>
      {isEditing && <SettingsDialog settings={settings} onClose={() => setIsEditing(false)} />}
    </Panel>
  );
}
