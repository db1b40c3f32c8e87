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
import { memo, useCallback, useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import type { TextInput } from 'react-native';

import { Select, Stack, TileGroup, useTexts } from '../../../ui';
import { ControlSection } from './control-section';
import { DesignLengthField, MISSING_LENGTH_MM } from './design-length-field';
import type { FieldErrors } from './field-errors';
import { LinePicture } from './line-picture';
import type { EditDesign } from './memoize-section';
import { OUTLINE_PICTURES } from './pictures';
import { controlTexts } from './texts';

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

const ShapeTiles = memo(function ShapeTiles({
  shape,
  editDesign,
}: {
  shape: OutlineShape;
  editDesign: EditDesign;
}): ReactNode {
  const tField = useTexts(designFieldTerms);
  const tOutline = useTexts(outlineTerms);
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

interface DimensionInputProps {
  field: DimensionField;
  label: string;
  valueMm: number;
  error: string | undefined;
  editDesign: EditDesign;
  registerInput: (field: DimensionField, input: TextInput | null) => void;
  onFocusChange?: (field: DimensionField | undefined) => void;
}

const DimensionInput = memo(function DimensionInput({
  field,
  label,
  valueMm,
  error,
  editDesign,
  registerInput,
  onFocusChange,
}: DimensionInputProps): ReactNode {
  const setInput = useCallback(
    (input: TextInput | null) => registerInput(field, input),
    [field, registerInput],
  );
  return (
    <DesignLengthField
      ref={setInput}
      label={label}
      value={valueMm}
      error={error}
      stepper={STEPPERS[field]}
      onChange={(lengthMm) => editDesign((design) => setDimension(design, field, lengthMm), field)}
      onFocus={() => onFocusChange?.(field)}
      onBlur={() => onFocusChange?.(undefined)}
    />
  );
});

export interface DimensionInputs {
  getInput(field: DimensionField): TextInput | null;
}

interface SizeSectionProps {
  ref?: Ref<DimensionInputs>;
  design: Design;
  errors: FieldErrors;
  editDesign: EditDesign;
  onFocusChange?: (field: DimensionField | undefined) => void;
}

export function SizeSection({ ref, design, errors, editDesign, onFocusChange }: SizeSectionProps): ReactNode {
  const t = useTexts(controlTexts);
  const tField = useTexts(designFieldTerms);
  const tSide = useTexts(sideTerms);
  const { outline } = design;
  const fields = FIELDS_BY_SHAPE[outline.shape];

  const inputs = useRef<Partial<Record<DimensionField, TextInput | null>>>({});
  const registerInput = useCallback((field: DimensionField, input: TextInput | null) => {
    inputs.current[field] = input;
  }, []);
  useImperativeHandle(ref, () => ({ getInput: (field) => inputs.current[field] ?? null }), []);

  function getLabel(field: DimensionField): string {
    if (field === 'widthMm' && fields.includes('outline.frontWidthMm')) return t('backWidth');
    if (field === 'depthMm' && fields.includes('outline.rightDepthMm')) return t('leftDepth');
    return tField(field);
  }

  return (
    <ControlSection title={t('size')}>
      <ShapeTiles shape={outline.shape} editDesign={editDesign} />
      <Stack gap="sm">
        {fields.map((field) => (
          <DimensionInput
            key={field}
            field={field}
            label={getLabel(field)}
            valueMm={getDimension(design, field) ?? MISSING_LENGTH_MM}
            error={errors[field]}
            editDesign={editDesign}
            registerInput={registerInput}
            onFocusChange={onFocusChange}
          />
        ))}
        {outline.shape === 'l' && (
          <Select
            isInline
            label={t('notch')}
            value={outline.notchCorner}
            options={NOTCH_CORNERS.map((value) => ({ value, label: tSide(value) }))}
            onChange={(notchCorner) => editDesign(setOutline(design, { ...outline, notchCorner }))}
          />
        )}
        {outline.shape === 'u' && (
          <Select
            isInline
            label={t('notch')}
            value={outline.notchSide}
            options={NOTCH_SIDES.map((value) => ({ value, label: tSide(value) }))}
            onChange={(notchSide) => editDesign(setOutline(design, { ...outline, notchSide }))}
          />
        )}
      </Stack>
    </ControlSection>
  );
}
