import { scalePoint, type Size } from '@pergola/documents/drawing';
import { layOutPlan } from '@pergola/documents/plan';
import type { Assembly, DimensionField } from '@pergola/engine';
import { designFieldTerms } from '@pergola/locale';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Deferred, TYPOGRAPHY, useLayout, useTexts } from '../../ui';
import { FITTED_CAMERA, getViewTransform } from './camera';
import { DimensionButton } from './dimension-button';
import { DrawingSvg } from './drawing-svg';
import { PostDragSurface, type BeamPosition } from './post-drag-surface';
import { includeRings, PostRings } from './post-rings';
import { drawingTexts } from './texts';

export interface PlanEditing {
  selectedField: DimensionField | undefined;
  onDimensionPress: (field: DimensionField) => void;
  /** Called once, when a dragged post is released. */
  onPostMove: (postIndex: number, position: BeamPosition) => void;
}

interface PlanViewProps {
  /** Must have edges. */
  assembly: Assembly;
  size: Size;
  editing?: PlanEditing;
}

/** The plan, laid out for the `size` of the `MeasuredView` that holds it. */
export function PlanView({ assembly, size, editing }: PlanViewProps): ReactNode {
  const t = useTexts(drawingTexts);
  const getFieldName = useTexts(designFieldTerms);
  const { isPhone, isSidewaysPhone } = useLayout();
  const { fontSize } = isPhone || isSidewaysPhone ? TYPOGRAPHY.caption : TYPOGRAPHY.body;
  const isEditable = editing !== undefined;
  const drawing = useMemo(
    () => layOutPlan(assembly, { ...size, fontSize }, { isEditable }),
    [assembly, size, fontSize, isEditable],
  );
  const ringCentres = isEditable ? assembly.posts.map(({ centre }) => scalePoint(centre, drawing.scale)) : [];
  const bounds = includeRings(drawing.bounds, ringCentres);
  const transform = getViewTransform(bounds, size, FITTED_CAMERA);

  return (
    <>
      <View role="img" aria-label={t('plan')} style={StyleSheet.absoluteFill}>
        <DrawingSvg drawing={drawing} viewBox={bounds}>
          {ringCentres.length > 0 && <PostRings centres={ringCentres} />}
        </DrawingSvg>
      </View>
      {isEditable && (
        <Deferred>
          <PostDragSurface
            assembly={assembly}
            size={size}
            pointsPerMm={drawing.scale * transform.magnification}
            toViewOffset={(pointMm) => transform.toViewOffset(scalePoint(pointMm, drawing.scale))}
            onMove={editing.onPostMove}
          />
          {drawing.labels.map(({ field, ...label }) =>
            field === undefined ? null : (
              <DimensionButton
                key={field}
                label={label}
                name={getFieldName(field)}
                transform={transform}
                isSelected={field === editing.selectedField}
                onPress={() => editing.onDimensionPress(field)}
              />
            ),
          )}
        </Deferred>
      )}
    </>
  );
}
