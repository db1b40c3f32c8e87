import {
  getPendingCalibration,
  isValidReferenceLength,
  REFERENCE_LENGTH_MM,
  type ArAction,
  type ArFlow,
} from '@pergola/scene/ar';
import type { ReactNode } from 'react';

import { Button, LengthField, Row, Text, useTexts } from '../../../ui';
import { OverlayCard } from '../overlay';
import { arTexts } from './ar-texts';

export function CalibrationCard({
  flow,
  dispatch,
}: {
  flow: ArFlow;
  dispatch: (action: ArAction) => void;
}): ReactNode {
  const t = useTexts(arTexts);
  const calibration = getPendingCalibration(flow);
  const message = calibration
    ? t(calibration.isPlausible ? 'measured' : 'implausible', { measuredMm: calibration.measuredMm })
    : t(flow.referencePoints.length === 0 ? 'tapStart' : 'tapEnd');
  return (
    <OverlayCard gap="xs">
      <Text variant="heading">{t('calibrateTitle')}</Text>
      <Text aria-live="polite" color={calibration?.isPlausible === false ? 'danger' : 'text'}>
        {message}
      </Text>
      <Row align="flex-end">
        <LengthField
          grow
          label={t('referenceLength')}
          value={flow.referenceLengthMm}
          error={
            isValidReferenceLength(flow.referenceLengthMm)
              ? undefined
              : t('referenceRange', REFERENCE_LENGTH_MM)
          }
          onChange={(lengthMm) => dispatch({ type: 'set-reference-length', lengthMm })}
        />
        <Button
          label={t('confirmScale')}
          variant="primary"
          disabled={!calibration?.isPlausible}
          onPress={() => dispatch({ type: 'confirm-calibration' })}
        />
      </Row>
    </OverlayCard>
  );
}
