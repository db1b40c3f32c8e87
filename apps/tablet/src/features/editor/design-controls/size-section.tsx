import {
  createOutline,
  DESIGN_LIMITS,
  getDimension,
  MIN_ARM_MM,
  NOTCH_CORNERS,
  NOTCH_SIDES,
  OUTLINE_SHAPES,
  setDimension,
  setOutline,
  type Design,
  type DimensionField,
  type OutlineShape,
} from '@pergola/engine';
import { designFieldTerms, outlineTerms, sideTerms } from '@pergola/locale';
import { memo, useCallback, type ReactNode } from 'react';
import type { TextInput } from 'react-native';

import { Select, Stack, TileGroup, useAtomSlice, useTexts } from '../../../ui';
import { useDesignFields, useEditedDesign } from '../edited-design';
import { ControlSection } from './control-section';
import { DesignLengthField, MISSING_LENGTH_MM } from './design-length-field';
import type { FieldErrors } from './field-errors';
import { LinePicture } from './line-picture';
import { OUTLINE_PICTURES } from './pictures';
import { controlTexts } from './texts';

const FIELDS = ['outline'] as const;

/** In the order in which they are measured. */
const FIELDS_BY_SHAPE: Record<OutlineShape, DimensionField[]> = {
  rectangle: ['widthMm', 'depthMm', 'heightMm'],
  trapezoid: ['widthMm', 'depthMm', 'outline.rightDepthMm', 'heightMm'],
  l: ['widthMm', 'depthMm', 'heightMm', 'outline.notchWidthMm', 'outline.notchDepthMm'],
  u: [
    'widthMm',
    'depthMm',
    'heightMm',
    'outline.notchOffsetMm',
    'outline.notchWidthMm',
    'outline.notchDepthMm',
  ],
  quadrilateral: [
    'widthMm',
    'outline.frontWidthMm',
    'depthMm',
    'outline.rightDepthMm',
    'outline.diagonalMm',
    'heightMm',
  ],
};

const WIDTH_STEPPER = { ...DESIGN_LIMITS.widthMm, step: 100 };
const DEPTH_STEPPER = { ...DESIGN_LIMITS.depthMm, step: 100 };
const STEPPERS: Record<DimensionField, { min: number; max: number; step: number }> = {
  widthMm: WIDTH_STEPPER,
  depthMm: DEPTH_STEPPER,
  heightMm: { ...DESIGN_LIMITS.heightMm, step: 50 },
  'outline.frontWidthMm': WIDTH_STEPPER,
  'outline.rightDepthMm': DEPTH_STEPPER,
  'outline.diagonalMm': { min: MIN_ARM_MM, max: WIDTH_STEPPER.max + DEPTH_STEPPER.max, step: 10 },
  'outline.notchOffsetMm': { ...WIDTH_STEPPER, min: MIN_ARM_MM },
  'outline.notchWidthMm': { ...WIDTH_STEPPER, min: MIN_ARM_MM },
  'outline.notchDepthMm': { ...DEPTH_STEPPER, min: MIN_ARM_MM },
};

const ShapeTiles = memo(function ShapeTiles({ shape }: { shape: OutlineShape }): ReactNode {
  const tField = useTexts(designFieldTerms);
  const tOutline = useTexts(outlineTerms);
  const { editDesign } = useEditedDesign();
  return (
    <TileGroup
      label={tField('outline')}
      isLabelHidden
      value={shape}
      options={OUTLINE_SHAPES.map((value) => ({
        value,
        label: tOutline(value),
        picture: <LinePicture {...OUTLINE_PICTURES[value]} width={52} />,
      }))}
      onChange={(value) => editDesign((design) => setOutline(design, createOutline(value, design)))}
    />
  );
});

export type DimensionInputs = Map<DimensionField, TextInput | null>;

/** Connects the size fields to the dimensions on the plan. */
export interface DimensionFocus {
  inputs: DimensionInputs;
  onChange: (focusedField: DimensionField | undefined) => void;
}

interface DimensionInputProps {
  field: DimensionField;
  label: string;
  error: string | undefined;
  focus: DimensionFocus;
}

const DimensionInput = memo(function DimensionInput({
  field,
  label,
  error,
  focus,
}: DimensionInputProps): ReactNode {
  const { designAtom, editDesign } = useEditedDesign();
  const selectDimension = useCallback((design: Design) => getDimension(design, field), [field]);
  const valueMm = useAtomSlice(designAtom, selectDimension);
  const registerInput = useCallback(
    (input: TextInput | null) => void focus.inputs.set(field, input),
    [field, focus],
  );
  return (
    <DesignLengthField
      ref={registerInput}
      label={label}
      value={valueMm ?? MISSING_LENGTH_MM}
      error={error}
      stepper={STEPPERS[field]}
      onChange={(lengthMm) => editDesign((design) => setDimension(design, field, lengthMm), field)}
      onFocus={() => focus.onChange(field)}
      onBlur={() => focus.onChange(undefined)}
    />
  );
});

export function SizeSection({ errors, focus }: { errors: FieldErrors; focus: DimensionFocus }): ReactNode {
  const t = useTexts(controlTexts);
  const tField = useTexts(designFieldTerms);
  const tSide = useTexts(sideTerms);
  const { outline } = useDesignFields(FIELDS);
  const { editDesign } = useEditedDesign();
  const fields = FIELDS_BY_SHAPE[outline.shape];

  function getLabel(field: DimensionField): string {
    if (field === 'widthMm' && fields.includes('outline.frontWidthMm')) return t('backWidth');
    if (field === 'depthMm' && fields.includes('outline.rightDepthMm')) return t('leftDepth');
    return tField(field);
  }

  return (
    <ControlSection title={t('size')}>
      <ShapeTiles shape={outline.shape} />
      <Stack gap="sm">
        {fields.map((field) => (
          <DimensionInput
            key={field}
            field={field}
            label={getLabel(field)}
            error={errors[field]}
            focus={focus}
          />
        ))}
        {outline.shape === 'l' && (
          <Select
            isInline
            label={t('notch')}
            value={outline.notchCorner}
            options={NOTCH_CORNERS.map((value) => ({ value, label: tSide(value) }))}
            onChange={(notchCorner) =>
              editDesign((design) => setOutline(design, { ...outline, notchCorner }))
            }
          />
        )}
        {outline.shape === 'u' && (
          <Select
            isInline
            label={t('notch')}
            value={outline.notchSide}
            options={NOTCH_SIDES.map((value) => ({ value, label: tSide(value) }))}
            onChange={(notchSide) => editDesign((design) => setOutline(design, { ...outline, notchSide }))}
          />
        )}
      </Stack>
    </ControlSection>
  );
}
