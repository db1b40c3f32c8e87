import { ROOF_TYPES, type PricedSeries } from '@pergola/engine';
import { commonTexts, getLocalizedName, roofTypeTerms } from '@pergola/locale';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';

import { useAppNavigation } from '../../../navigation';
import { Badge, IconButton, Panel, Stack, useLanguage, ValueRow } from '../../../ui';
import { useFormatters, usePermission } from '../../session';
import { priceListTexts } from './texts';

export function SeriesPanel({ series }: { series: PricedSeries }): ReactNode {
  const language = useLanguage();
  const t = priceListTexts[language];
  const navigation = useAppNavigation();
  const { formatMoney } = useFormatters();
  const canEdit = usePermission('boq.pricelist');
  const name = getLocalizedName(series, language);
  const action = (
    <>
      {series.isRetired && <Badge label={t('retired')} />}
      {canEdit && (
        <IconButton
          variant="link"
          icon={Pencil}
          label={`${commonTexts[language]('edit')}: ${name}`}
          onPress={() => navigation.navigate('SeriesEditor', { seriesId: series.id })}
        />
      )}
    </>
  );
  return (
    <Panel title={name} action={action}>
      <Stack gap="xs">
        {ROOF_TYPES.map((roofType) => {
          const rate = series.rates[roofType];
          return (
            <ValueRow
              key={roofType}
              label={roofTypeTerms[language](roofType)}
              value={rate === null ? t('byMaterials') : `${formatMoney(rate.ratePerM2)} ${t('per-m2')}`}
            />
          );
        })}
      </Stack>
    </Panel>
  );
}
