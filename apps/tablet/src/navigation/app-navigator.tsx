import {
  createNavigationContainerRef,
  DefaultTheme,
  NavigationContainer,
  type LinkingOptions,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useAtomValue } from 'jotai';
import { useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { shouldOpenFirstSectionAtom, useSession } from '../features/session';
import { SyncBanner } from '../features/sync/sync-banner';
import { useColors, useDirection, useLayout } from '../ui';
import { useLazyPreload } from './lazy-gate';
import type { SectionName } from './screen-definition';
import { ScreenHost } from './screen-host';
import type { StackParams } from './screen-params';
import { SCREENS } from './screen-table';
import { SECTION_NAMES, SectionBar } from './section-bar';

const Stack = createNativeStackNavigator<StackParams>();

// By default, iOS 26 goes back on a swipe anywhere, which would take drags from the 3D view and the plans.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

const LINKING: LinkingOptions<StackParams> = {
  prefixes: ['pergola://'],
  config: { path: 'app', screens: Object.fromEntries(SCREENS.map(({ name, path }) => [name, path])) },
};

export function AppNavigator(): ReactNode {
  const { permissions } = useSession().role;
  const shouldOpenFirstSection = useAtomValue(shouldOpenFirstSectionAtom);
  const colors = useColors();
  const direction = useDirection();
  const { isWide, isSidewaysPhone } = useLayout();
  const hasRail = isWide || isSidewaysPhone;
  const insets = useSafeAreaInsets();
  const [navigator] = useState(() => createNavigationContainerRef<StackParams>());
  const [currentSection, setCurrentSection] = useState<SectionName>();

  const screens = SCREENS.filter(
    ({ permission }) => permission === undefined || permissions.includes(permission),
  );
  const sections = SECTION_NAMES.filter((section) => screens.some(({ name }) => name === section));
  const [firstSection = 'Settings'] = sections;
  useLazyPreload();

  function updateCurrentSection(): void {
    setCurrentSection(SCREENS.find(({ name }) => name === navigator.getCurrentRoute()?.name)?.section);
  }

  const sectionBar = (
    <SectionBar
      isRail={hasRail}
      sections={sections}
      currentSection={currentSection}
      onSelect={(name) => navigator.reset({ routes: [{ name }] })}
    />
  );
  return (
    <NavigationContainer
      ref={navigator}
      linking={LINKING}
      initialState={shouldOpenFirstSection ? { routes: [{ name: firstSection }] } : undefined}
      direction={direction}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.background } }}
      onReady={updateCurrentSection}
      onStateChange={updateCurrentSection}
    >
      <View
        style={[
          styles.fill,
          hasRail && styles.row,
          { marginHorizontal: Math.max(insets.left, insets.right) },
        ]}
      >
        {hasRail && sectionBar}
        <KeyboardAvoidingView
          role="main"
          behavior="padding"
          style={[styles.fill, { marginTop: insets.top, marginBottom: hasRail ? insets.bottom : 0 }]}
        >
          <SyncBanner />
          <Stack.Navigator initialRouteName={firstSection} screenOptions={SCREEN_OPTIONS}>
            {screens.map((definition) => (
              <Stack.Screen key={definition.name} name={definition.name}>
                {({ route }) => <ScreenHost definition={definition} params={route.params} />}
              </Stack.Screen>
            ))}
          </Stack.Navigator>
        </KeyboardAvoidingView>
        {!hasRail && sectionBar}
      </View>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, row: { flexDirection: 'row' } });
