import { defineTexts } from '@pergola/locale';
import Factory from 'lucide-react-native/icons/factory';
import FileText from 'lucide-react-native/icons/file-text';
import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import Settings from 'lucide-react-native/icons/settings';
import Tags from 'lucide-react-native/icons/tags';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BrandMark, createStyles, Icon, RADIUS, SPACING, Text, useLayout, useTexts } from '../ui';
import type { SectionName } from './screen-definition';

const SECTION_ICONS = {
  Projects: PencilRuler,
  Quotes: FileText,
  Workshop: Factory,
  PriceList: Tags,
  Settings,
};
export const SECTION_NAMES = Object.keys(SECTION_ICONS) as SectionName[];

const sectionTexts = defineTexts<SectionName>({
  Projects: { en: 'Projects', he: 'פרויקטים' },
  Quotes: { en: 'Quotes', he: 'הצעות' },
  Workshop: { en: 'Workshop', he: 'ייצור' },
  PriceList: { en: 'Prices', he: 'מחירון' },
  Settings: { en: 'Settings', he: 'הגדרות' },
});

interface SectionBarProps {
  isRail: boolean;
  sections: SectionName[];
  currentSection: SectionName | undefined;
  onSelect: (section: SectionName) => void;
}

/** A rail on the window's start side, or a bar along its bottom. */
export function SectionBar({ isRail, sections, currentSection, onSelect }: SectionBarProps): ReactNode {
  const t = useTexts(sectionTexts);
  const styles = useStyles();
  const { isSidewaysPhone } = useLayout();
  const insets = useSafeAreaInsets();
  return (
    <View
      role="navigation"
      style={
        isRail
          ? [styles.rail, { paddingTop: insets.top }]
          : [styles.bar, { paddingBottom: insets.bottom + SPACING.xs }]
      }
    >
      {isRail && !isSidewaysPhone && (
        <View style={styles.brand}>
          <BrandMark color="onRail" />
        </View>
      )}
      {sections.map((section) => {
        const isCurrent = section === currentSection;
        const color = isCurrent ? 'onRail' : 'onRailMuted';
        return (
          <Pressable
            key={section}
            role="button"
            aria-current={isCurrent ? 'page' : undefined}
            accessibilityState={{ selected: isCurrent }}
            onPress={() => onSelect(section)}
            style={({ pressed }) => [
              styles.item,
              isRail ? styles.railItem : styles.barItem,
              isSidewaysPhone && styles.shortRailItem,
              (isCurrent || pressed) && styles.current,
            ]}
          >
            <Icon source={SECTION_ICONS[section]} color={color} size={22} />
            <Text variant="caption" color={color} align="center" maxFontSizeMultiplier={1.2}>
              {t(section)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  rail: { minWidth: 92, paddingHorizontal: SPACING.sm, gap: SPACING.xs, backgroundColor: colors.rail },
  bar: { flexDirection: 'row', padding: SPACING.xs, backgroundColor: colors.rail },
  brand: { height: 64, alignItems: 'center', justifyContent: 'center' },
  item: { alignItems: 'center', justifyContent: 'center', gap: 2, borderRadius: RADIUS.control },
  shortRailItem: { minHeight: 52 },
  railItem: { minHeight: 64, paddingHorizontal: SPACING.xs },
  barItem: { minHeight: 52, flexGrow: 1 },
  current: { backgroundColor: colors.railSelected },
}));
