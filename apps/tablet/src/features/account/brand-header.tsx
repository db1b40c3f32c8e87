import { commonTexts } from '@pergola/locale';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BrandMark, Row, Text, useTexts } from '../../ui';
import { LanguageSwitch } from './language-switch';

/** The top row of a screen that is shown outside the navigator. */
export function BrandHeader(): ReactNode {
  const t = useTexts(commonTexts);
  return (
    <Row>
      <BrandMark />
      <Text variant="title" grow>
        {t('appName')}
      </Text>
      <View style={styles.languageSwitch}>
        <LanguageSwitch isLabelHidden />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ languageSwitch: { minWidth: 144 } });
