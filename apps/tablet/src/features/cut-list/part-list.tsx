import { describeTipTrims, formatEndAngles, hasMitre, listHardware } from '@pergola/documents/bars';
import { describeCoating } from '@pergola/domain/descriptions';
import type { BoqQuantity, Part } from '@pergola/engine';
import { formatDecimal, formatSize, getLocalizedName, roleTerms, unitTerms } from '@pergola/locale';
import { joinDetails } from '@pergola/documents/details';
import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Stack, Text, TOUCH_TARGET, useLanguage, useTexts } from '../../ui';
import { GroupHeading, RuledRow } from './ruled-row';
import { cutListTexts } from './texts';

type ListItem =
  | { type: 'heading'; title: 'parts' | 'hardware' }
  | { type: 'part'; part: Part }
  | { type: 'hardware'; item: BoqQuantity };

function PartRow({ part, children }: { part: Part; children?: ReactNode }): ReactNode {
  const language = useLanguage();
  const { section, coating } = part;
  return (
    <RuledRow>
      <Text variant="heading" style={styles.mark}>
        {part.mark}
      </Text>
      <Stack gap="none" grow>
        <Text variant="strong">{`${roleTerms[language](part.role)} ${formatSize(section.widthMm, section.heightMm)}`}</Text>
        <Text variant="caption" color="textMuted">
          {joinDetails([
            part.itemCode,
            coating && describeCoating(coating, language),
            ...describeTipTrims(part, language),
          ])}
        </Text>
      </Stack>
      <Stack gap="none" align="flex-end">
        <Text variant="heading">{formatSize(part.count, part.lengthMm)}</Text>
        {hasMitre(part.endAnglesDeg) && <Text variant="caption">{formatEndAngles(part.endAnglesDeg)}</Text>}
      </Stack>
      {children}
    </RuledRow>
  );
}

function HardwareRow({ item }: { item: BoqQuantity }): ReactNode {
  const language = useLanguage();
  return (
    <RuledRow>
      <Stack gap="none" grow>
        <Text variant="strong">{getLocalizedName(item, language)}</Text>
        <Text variant="caption" color="textMuted">
          {item.itemCode}
        </Text>
      </Stack>
      <Text variant="heading">{formatDecimal(item.qty)}</Text>
      <Text color="textMuted">{unitTerms[language](item.unit)}</Text>
    </RuledRow>
  );
}

interface PartListProps {
  parts: Part[];
  /** The hardware among these is listed after the parts. */
  quantities: BoqQuantity[];
  /** A control at the end of a part's row, such as Recut. */
  renderPartAction?: (part: Part) => ReactNode;
}

/** Fills its parent with the parts and the hardware pick list. */
export function PartList({ parts, quantities, renderPartAction }: PartListProps): ReactNode {
  const t = useTexts(cutListTexts);
  const items = useMemo(
    (): ListItem[] => [
      { type: 'heading', title: 'parts' },
      ...parts.map((part) => ({ type: 'part' as const, part })),
      { type: 'heading', title: 'hardware' },
      ...listHardware(quantities).map((item) => ({ type: 'hardware' as const, item })),
    ],
    [parts, quantities],
  );
  return (
    <FlashList
      tabIndex={0}
      data={items}
      getItemType={(item) => item.type}
      renderItem={({ item }) => {
        if (item.type === 'heading') return <GroupHeading title={t(item.title)} />;
        if (item.type === 'hardware') return <HardwareRow item={item.item} />;
        return <PartRow part={item.part}>{renderPartAction?.(item.part)}</PartRow>;
      }}
    />
  );
}

const styles = StyleSheet.create({ mark: { minWidth: TOUCH_TARGET } });
