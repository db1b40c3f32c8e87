import { getWeightUnit } from '@pergola/domain/catalog';
import type { Category, DecimalString, PricedItem } from '@pergola/engine';
import { formatDecimal, getLocalizedName, isolateLtr, unitTerms, type Language } from '@pergola/locale';
import Bolt from 'lucide-react-native/icons/bolt';
import Package from 'lucide-react-native/icons/package';
import PaintRoller from 'lucide-react-native/icons/paint-roller';
import Ruler from 'lucide-react-native/icons/ruler';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Badge, Icon, ListRow, Stack, Text, useLanguage, type IconSource } from '../../../ui';
import { useFormatters } from '../../session';
import { SectionPicture } from './section-picture';
import { priceListTexts } from './texts';

const PICTURE_SIZE = 34;
const CATEGORY_ICONS: Record<Category, IconSource> = {
  profiles: Ruler,
  accessories: Package,
  fasteners: Bolt,
  finishes: PaintRoller,
  services: Truck,
};

interface ItemRowProps {
  item: PricedItem;
  /** Undefined while costs are hidden, and null for an item that has none. */
  unitCost: DecimalString | null | undefined;
  onPress?: () => void;
}

function describeItem(item: PricedItem, language: Language): string {
  const t = priceListTexts[language];
  const details = [isolateLtr(item.code)];
  if (item.unitWeightKg !== null) {
    details.push(
      t('weight', {
        weight: formatDecimal(item.unitWeightKg),
        unit: unitTerms[language](getWeightUnit(item)),
      }),
    );
  }
  if (item.stockLengthMm !== null) {
    const lengths = [item.stockLengthMm, ...item.otherStockLengthsMm].map((mm) => formatDecimal(mm / 1000));
    details.push(t('bars', { lengths: lengths.join('\u00a0/\u00a0') }));
  }
  return details.join(' · ');
}

export function ItemRow({ item, unitCost, onPress }: ItemRowProps): ReactNode {
  const language = useLanguage();
  const t = priceListTexts[language];
  const { formatMoney } = useFormatters();
  const picture = (
    <Stack align="center" style={styles.picture}>
      {item.section === null ? (
        <Icon source={CATEGORY_ICONS[item.category]} color="textMuted" />
      ) : (
        <SectionPicture section={item.section} size={PICTURE_SIZE} />
      )}
    </Stack>
  );
  const price = (
    <Stack gap="none" align="flex-end">
      {item.isRetired && <Badge label={t('retired')} />}
      <Text variant="strong">{formatMoney(item.unitPrice)}</Text>
      <Text variant="caption" color="textMuted">
        {t(`per-${item.unit}`)}
      </Text>
      {unitCost !== undefined && (
        <Text variant="label" color="info">
          {unitCost === null ? t('noCost') : t('cost', { amount: formatMoney(unitCost) })}
        </Text>
      )}
    </Stack>
  );
  return (
    <ListRow
      title={getLocalizedName(item, language)}
      subtitle={describeItem(item, language)}
      leading={picture}
      trailing={price}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ picture: { width: PICTURE_SIZE } });
