import { joinDetails } from '@pergola/documents/details';
import { describeCoating } from '@pergola/domain/descriptions';
import { getMaterialKey, type RackItem } from '@pergola/domain/workshop';
import { getCoatingHex } from '@pergola/engine';
import { foldSearchText, formatSize, getLocalizedName, type Language } from '@pergola/locale';
import { FlashList } from '@shopify/flash-list';
import Pencil from 'lucide-react-native/icons/pencil';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import {
  Badge,
  createStyles,
  INSET_FOCUS_RING,
  EmptyState,
  Icon,
  PRESSED_OPACITY,
  Row,
  SearchField,
  SPACING,
  Stack,
  Text,
  useLanguage,
  useTexts,
} from '../../../ui';
import { GroupHeading, RuledRow } from '../../cut-list/ruled-row';
import { rackTexts } from './texts';

function describeMaterial({ coating, code }: RackItem, language: Language): string {
  return joinDetails([coating && describeCoating(coating, language), code]);
}

interface RackRowProps {
  item: RackItem;
  longestMm: number;
  onEdit?: (item: RackItem) => void;
}

function RackRow({ item, longestMm, onEdit }: RackRowProps): ReactNode {
  const t = useTexts(rackTexts);
  const styles = useStyles();
  const { count, lengthMm, reservedCount, coating } = item;
  const row = (
    <RuledRow>
      <Stack gap="sm" grow>
        <Row wrap>
          <Text variant="title">{formatSize(count, lengthMm)}</Text>
          <Text color="textMuted">{t(item.isOffcut ? 'offcut' : 'wholeBar')}</Text>
          {reservedCount > 0 && <Badge tone="info" label={t('reserved', { reservedCount })} />}
        </Row>
        <View
          style={[
            styles.bar,
            { width: `${(100 * lengthMm) / longestMm}%` },
            coating && { backgroundColor: getCoatingHex(coating) },
          ]}
        />
      </Stack>
      {onEdit && <Icon source={Pencil} color="textMuted" />}
    </RuledRow>
  );
  if (onEdit === undefined) return row;
  return (
    <Pressable
      role="button"
      onPress={() => onEdit(item)}
      style={({ pressed }) => [INSET_FOCUS_RING, pressed && styles.pressed]}
    >
      {row}
    </Pressable>
  );
}

/** Fills its parent with the rack's items, drawn to scale. `items` are sorted by profile and colour. */
export function RackList({ items, onEdit }: { items: RackItem[] } & Pick<RackRowProps, 'onEdit'>): ReactNode {
  const t = useTexts(rackTexts);
  const language = useLanguage();
  const styles = useStyles();
  const [searchText, setSearchText] = useState('');
  const words = foldSearchText(searchText).split(' ');
  const longestMm = items.reduce((lengthMm, item) => Math.max(lengthMm, item.lengthMm), 0);
  const matches = items.filter((item) => {
    const itemText = foldSearchText(
      `${getLocalizedName(item, language)} ${describeMaterial(item, language)}`,
    );
    return words.every((word) => itemText.includes(word));
  });

  function startsGroup(item: RackItem, index: number): boolean {
    const previousItem = matches[index - 1];
    return previousItem === undefined || getMaterialKey(previousItem) !== getMaterialKey(item);
  }

  return (
    <>
      <View style={styles.search}>
        <SearchField label={t('search')} value={searchText} onChangeText={setSearchText} />
      </View>
      <FlashList
        tabIndex={0}
        data={matches}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={<EmptyState icon={Search} title={t('noMatches')} />}
        renderItem={({ item, index }) => (
          <>
            {startsGroup(item, index) && (
              <GroupHeading
                title={getLocalizedName(item, language)}
                details={describeMaterial(item, language)}
              />
            )}
            <RackRow item={item} longestMm={longestMm} onEdit={onEdit} />
          </>
        )}
      />
    </>
  );
}

const useStyles = createStyles((colors) => ({
  search: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  bar: { height: SPACING.md, borderWidth: 1, borderColor: colors.text },
  pressed: { opacity: PRESSED_OPACITY },
}));
