import { scalePoint, type Size } from '@pergola/documents/drawing';
import { layOutPlan } from '@pergola/documents/plan';
import type { Assembly, DimensionField } from '@pergola/engine';
import { designFieldTerms } from '@pergola/locale';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TYPOGRAPHY, useLayout, useTexts } from '../../ui';
import { FITTED_CAMERA, getViewTransform } from './camera';
import { DimensionButton } from './dimension-button';
import { DrawingSvg } from './drawing-svg';
import { MeasuredView } from './measured-view';
import { PostDragSurface, type BeamPosition } from './post-drag-surface';
import { includeRings, PostRings } from './post-rings';
import { drawingTexts } from './texts';

interface PlanViewProps {
  assembly: Assembly;
  selectedField?: DimensionField | null;
  showsEdgeNumbers?: boolean;
  onDimensionPress?: (field: DimensionField) => void;
  /** Called once, when a dragged post is released. */
  onPostMove?: (postIndex: number, position: BeamPosition) => void;
}

function SizedPlanView(props: PlanViewProps & { size: Size }): ReactNode {
  const { assembly, size, selectedField, showsEdgeNumbers, onDimensionPress, onPostMove } = props;
  const t = useTexts(drawingTexts);
  const getFieldName = useTexts(designFieldTerms);
  const { isPhone, isSidewaysPhone } = useLayout();
  const { fontSize } = isPhone || isSidewaysPhone ? TYPOGRAPHY.caption : TYPOGRAPHY.body;
  const isEditable = onDimensionPress !== undefined;
  const drawing = useMemo(
    () => layOutPlan(assembly, { ...size, fontSize }, { isEditable, showsEdgeNumbers }),
    [assembly, size, fontSize, isEditable, showsEdgeNumbers],
  );
  const ringCentres = onPostMove ? assembly.posts.map(({ centre }) => scalePoint(centre, drawing.scale)) : [];
  const bounds = includeRings(drawing.bounds, ringCentres);
  const transform = getViewTransform(bounds, size, FITTED_CAMERA);

  return (
    <>
      <View role="img" aria-label={t('plan')} style={StyleSheet.absoluteFill}>
        <DrawingSvg drawing={drawing} viewBox={bounds}>
          {ringCentres.length > 0 && <PostRings centres={ringCentres} />}
        </DrawingSvg>
      </View>
      {onPostMove && (
        <PostDragSurface
          assembly={assembly}
          size={size}
          pointsPerMm={drawing.scale * transform.magnification}
          toViewOffset={(pointMm) => transform.toViewOffset(scalePoint(pointMm, drawing.scale))}
          onMove={onPostMove}
        />
      )}
      {drawing.labels.map(({ field, ...label }) =>
        field === undefined ? null : (
          <DimensionButton
            key={field}
            label={label}
            name={getFieldName(field)}
            transform={transform}
            isSelected={field === selectedField}
            onPress={() => onDimensionPress?.(field)}
          />
        ),
      )}
    </>
  );
}

/** Fills its parent with the plan, laid out for that size. It draws nothing for an unbuildable design. */
export function PlanView(props: PlanViewProps): ReactNode {
  const isBuildable = props.assembly.edges.length > 0;
  return <MeasuredView>{(size) => isBuildable && <SizedPlanView {...props} size={size} />}</MeasuredView>;
}
