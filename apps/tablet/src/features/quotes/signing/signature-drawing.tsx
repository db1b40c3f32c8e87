import { buildSignaturePath, SIGNATURE_BOX, type Signature } from '@pergola/domain/quotes';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useColors, useTexts } from '../../../ui';
import { signingTexts } from './signing-texts';

const { width, height } = SIGNATURE_BOX;
const BASELINE_PATH = `M60 ${height - 90}H${width - 60}`;

/** Fills its parent's width. */
export function SignatureDrawing({ signature }: { signature: Signature }): ReactNode {
  const t = useTexts(signingTexts);
  const colors = useColors();
  return (
    <View role="img" aria-label={t('signature')} style={styles.box}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        <Path d={BASELINE_PATH} stroke={colors.rule} strokeWidth={2} />
        <Path
          d={buildSignaturePath(signature)}
          fill="none"
          stroke={colors.text}
          strokeWidth={5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { width: '100%', aspectRatio: width / height, pointerEvents: 'none' },
});
