import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import Clock from 'lucide-react-native/icons/clock';
import Images from 'lucide-react-native/icons/images';
import List from 'lucide-react-native/icons/list';
import Scan from 'lucide-react-native/icons/scan';
import Scissors from 'lucide-react-native/icons/scissors';
import { memo, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useAppNavigation } from '../../navigation';
import { createStyles, Icon, PRESSED_OPACITY, SPACING, Text, TOUCH_TARGET, useTexts } from '../../ui';
import { useIsArAvailable } from '../scene';
import { useSession } from '../session';
import { editorTexts } from './texts';

/** Buttons to the project's other screens, each shown only with its permission. */
export const ProjectLinks = memo(function ProjectLinks({
  projectId,
  designId,
  isInTotalBar,
}: {
  projectId: string;
  /** The pergola that 3D and AR open with. */
  designId?: string;
  isInTotalBar?: boolean;
}): ReactNode {
  const t = useTexts(editorTexts);
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { permissions } = useSession().role;
  const isArAvailable = useIsArAvailable();
  const color = isInTotalBar ? 'onRail' : 'text';
  const links = [
    { screen: 'Viewer', label: t('model'), icon: Rotate3d, isAvailable: permissions.includes('design.view') },
    { screen: 'Ar', label: t('ar'), icon: Scan, isAvailable: isArAvailable },
    {
      screen: 'Gallery',
      label: t('gallery'),
      icon: Images,
      isAvailable: permissions.includes('design.view'),
    },
    { screen: 'Boq', label: t('boq'), icon: List, isAvailable: permissions.includes('boq.view') },
    {
      screen: 'CutList',
      label: t('cutList'),
      icon: Scissors,
      isAvailable: permissions.includes('manufacturing.view'),
    },
    { screen: 'ProjectHistory', label: t('history'), icon: Clock, isAvailable: true },
  ] as const;

  function openScreen(screen: (typeof links)[number]['screen']): void {
    if (designId && (screen === 'Viewer' || screen === 'Ar'))
      navigation.navigate(screen, { projectId, designId });
    else navigation.navigate(screen, { projectId });
  }

  return (
    <View style={[styles.links, !isInTotalBar && styles.ruled]}>
      {links
        .filter(({ isAvailable }) => isAvailable)
        .map(({ screen, label, icon }) => (
          <Pressable
            key={screen}
            role="button"
            onPress={() => openScreen(screen)}
            style={({ pressed }) => [styles.link, isInTotalBar && styles.wideLink, pressed && styles.pressed]}
          >
            <Icon source={icon} color={color} />
            <Text variant="caption" color={color} align="center">
              {label}
            </Text>
          </Pressable>
        ))}
    </View>
  );
});

const useStyles = createStyles((colors) => ({
  links: { flexDirection: 'row' },
  ruled: {
    flexWrap: 'wrap',
    paddingHorizontal: SPACING.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
  link: {
    flexGrow: 1,
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET + SPACING.md,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: SPACING.xs,
  },
  wideLink: { flexGrow: 0, minWidth: 68 },
  pressed: { opacity: PRESSED_OPACITY },
}));
