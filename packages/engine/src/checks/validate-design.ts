import Joi from 'joi';

import { findItem } from '../assembly/find-item';
import { completeDesign } from '../design/create-design';
import { getDimension } from '../design/dimensions';
import { DESIGN_LIMITS, MIN_ARM_MM, POST_HEIGHT_LIMITS, type Limits } from '../design/limits';
import type { Catalog } from '../model/catalog';
import type { Design, DesignField, DimensionField } from '../model/design';
import type { DesignProblem } from '../model/problems';
import { createResetFix } from './field-fixes';

type LimitedField = keyof typeof DESIGN_LIMITS;

const LIMIT_SCHEMAS = (Object.keys(DESIGN_LIMITS) as LimitedField[]).map((field) => ({
  field,
  schema: Joi.number()
    .integer()
    .min(DESIGN_LIMITS[field].min)
    .max(DESIGN_LIMITS[field].max)
    .allow(null)
    .strict(),
}));

const DIAGONAL_LIMITS = { min: DESIGN_LIMITS.widthMm.min, max: 2 * DESIGN_LIMITS.widthMm.max };

function createRangeProblem(design: Design, field: DesignField, { min, max }: Limits): DesignProblem {
  return { code: 'out-of-range', min, max, designId: design.id, field, fixes: [] };
}

function isOutside(value: number | null, { min, max }: Limits): boolean {
  return value !== null && (value < min || value > max);
}

/** A field that the design does not use is hidden from the user, so it must not block quoting. */
function isFieldInUse(design: Design, field: LimitedField): boolean {
  if (field === 'slatGapMm') return design.roofType === 'slats';
  if (field === 'crossBeamCount') return design.roofType !== 'louvers';
  return field !== 'postCount' || design.posts === null;
}

function listOutlineLimits({ outline, widthMm, depthMm }: Design): [DimensionField, Limits][] {
  const createArmLimits = (max: number): Limits => ({ min: MIN_ARM_MM, max: Math.max(MIN_ARM_MM, max) });
  switch (outline.shape) {
    case 'rectangle':
      return [];
    case 'trapezoid':
      return [['outline.rightDepthMm', DESIGN_LIMITS.depthMm]];
    case 'quadrilateral':
      return [
        ['outline.rightDepthMm', DESIGN_LIMITS.depthMm],
        ['outline.frontWidthMm', DESIGN_LIMITS.widthMm],
        ['outline.diagonalMm', DIAGONAL_LIMITS],
      ];
    case 'l':
      return [
        ['outline.notchWidthMm', createArmLimits(widthMm - MIN_ARM_MM)],
        ['outline.notchDepthMm', createArmLimits(depthMm - MIN_ARM_MM)],
      ];
    case 'u':
      if (widthMm < 3 * MIN_ARM_MM) return [['widthMm', { ...DESIGN_LIMITS.widthMm, min: 3 * MIN_ARM_MM }]];
      return [
        ['outline.notchOffsetMm', createArmLimits(widthMm - 2 * MIN_ARM_MM)],
        [
          'outline.notchWidthMm',
          createArmLimits(widthMm - Math.max(outline.notchOffsetMm, MIN_ARM_MM) - MIN_ARM_MM),
        ],
        ['outline.notchDepthMm', createArmLimits(depthMm - MIN_ARM_MM)],
      ];
  }
}

function listRangeProblems(design: Design): DesignProblem[] {
  const problems = LIMIT_SCHEMAS.filter(
    ({ field, schema }) => isFieldInUse(design, field) && schema.validate(design[field]).error !== undefined,
  ).map(({ field }) => createRangeProblem(design, field, DESIGN_LIMITS[field]));

  // The outline's limits follow from the width and the depth.
  if (!problems.some(({ field }) => field === 'widthMm' || field === 'depthMm')) {
    for (const [field, limits] of listOutlineLimits(design)) {
      if (isOutside(getDimension(design, field), limits))
        problems.push(createRangeProblem(design, field, limits));
    }
  }
  if (design.posts?.some((post) => isOutside(post.heightMm, POST_HEIGHT_LIMITS))) {
    problems.push(createRangeProblem(design, 'posts', POST_HEIGHT_LIMITS));
  }
  if (design.posts?.some((post) => post.offsetMm < 0)) {
    problems.push({ code: 'post-without-position', designId: design.id, field: 'posts', fixes: [] });
  }
  return problems;
}

function listReferenceProblems(design: Design, catalog: Catalog): DesignProblem[] {
  const { id: designId, roofType, sheetItemId } = design;
  const problems: DesignProblem[] = [];
  if (!catalog.series.some((series) => series.id === design.seriesId)) {
    const fixes =
      catalog.series.length > 0
        ? [createResetFix(design, 'seriesId', completeDesign({}, catalog).seriesId)]
        : [];
    problems.push({ code: 'unknown-series', designId, field: 'seriesId', fixes });
  }

  const isUnknown = (itemId: string): boolean => !findItem(catalog.items, itemId)?.section;
  if (roofType === 'slats' && design.slatPattern.some(isUnknown)) {
    problems.push({
      code: 'unknown-item',
      designId,
      field: 'slatPattern',
      fixes: [createResetFix(design, 'slatPattern', [])],
    });
  }
  if (sheetItemId !== null && isUnknown(sheetItemId)) {
    problems.push({
      code: 'unknown-item',
      designId,
      field: 'sheetItemId',
      fixes: [createResetFix(design, 'sheetItemId', null)],
    });
  }
  return problems;
}

/** The problems that prevent a design from being assembled at all. */
export function validateDesign(design: Design, catalog: Catalog): DesignProblem[] {
  return [...listRangeProblems(design), ...listReferenceProblems(design, catalog)];
}
