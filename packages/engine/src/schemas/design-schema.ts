import Joi from 'joi';

import { DESIGN_LIMITS, MAX_SLAT_PATTERN_LENGTH } from '../design/limits';
import { FINISHES, type Coating } from '../model/coating';
import {
  DESIGN_FORMAT_VERSION,
  LED_LAYOUTS,
  MOUNTS,
  NOTCH_CORNERS,
  NOTCH_SIDES,
  ROOF_TYPES,
  SCREEN_KINDS,
  SLAT_DIRECTIONS,
  WALL_MATERIALS,
  type Design,
  type Extras,
  type PostPosition,
  type SideScreen,
} from '../model/design';
import { createIntegerSchema, createObjectSchema, idSchema } from './values';

const MAX_EDGE_COUNT = 8;

/** Whatever a user may have typed so far; -1 stands for an empty field. */
const typedNumber = createIntegerSchema(-1, 999_999);
const edgeIndex = createIntegerSchema(0, MAX_EDGE_COUNT - 1);
const notch = { notchWidthMm: typedNumber, notchDepthMm: typedNumber };
const coating = { finish: Joi.valid(...FINISHES), colorCode: Joi.string().max(40) };

const outline = Joi.alternatives(
  createObjectSchema({ shape: Joi.valid('rectangle') }),
  createObjectSchema({ shape: Joi.valid('trapezoid'), rightDepthMm: typedNumber }),
  createObjectSchema({ shape: Joi.valid('l'), notchCorner: Joi.valid(...NOTCH_CORNERS), ...notch }),
  createObjectSchema({
    shape: Joi.valid('u'),
    notchSide: Joi.valid(...NOTCH_SIDES),
    notchOffsetMm: typedNumber,
    ...notch,
  }),
  createObjectSchema({
    shape: Joi.valid('quadrilateral'),
    rightDepthMm: typedNumber,
    frontWidthMm: typedNumber,
    diagonalMm: typedNumber,
  }),
);

const post = createObjectSchema<PostPosition>({
  beamIndex: createIntegerSchema(0, 999),
  offsetMm: typedNumber,
  heightMm: typedNumber.allow(null),
});

const extras = createObjectSchema<Extras>({
  led: Joi.valid(...LED_LAYOUTS),
  hasGutter: Joi.boolean(),
  screens: Joi.array()
    .items(createObjectSchema<SideScreen>({ edgeIndex, kind: Joi.valid(...SCREEN_KINDS) }))
    .max(MAX_EDGE_COUNT)
    .unique('edgeIndex'),
});

const fields: Record<keyof Design, Joi.Schema> = {
  formatVersion: Joi.valid(DESIGN_FORMAT_VERSION),
  id: idSchema,
  name: Joi.string().allow('').max(200),
  widthMm: typedNumber,
  depthMm: typedNumber,
  heightMm: typedNumber,
  outline,
  mount: Joi.valid(...MOUNTS),
  wallEdges: Joi.array().items(edgeIndex).max(MAX_EDGE_COUNT),
  wallMaterial: Joi.valid(...WALL_MATERIALS),
  hasTieRods: Joi.boolean(),
  postCount: typedNumber,
  posts: Joi.array().items(post).max(DESIGN_LIMITS.postCount.max).allow(null),
  seriesId: idSchema,
  roofType: Joi.valid(...ROOF_TYPES),
  slatGapMm: typedNumber.allow(null),
  slatPattern: Joi.array().items(idSchema).max(MAX_SLAT_PATTERN_LENGTH),
  slatDirection: Joi.valid(...SLAT_DIRECTIONS),
  hasSheetOverSlats: Joi.boolean(),
  sheetItemId: idSchema.allow(null),
  ...coating,
  roofCoating: createObjectSchema<Coating>(coating).allow(null),
  hasJoints: Joi.boolean(),
  crossBeamCount: typedNumber,
  stockLengthsMm: Joi.object().pattern(idSchema, typedNumber).max(100),
  extras,
};

/** The storable structure of a design. A value outside `DESIGN_LIMITS` passes, and is calculated as a problem. */
export const designSchema = createObjectSchema<Design>(fields);

/** The input of `completeDesign`. `projectId` has no effect on a calculation. */
export const partialDesignSchema = Joi.object({ ...fields, projectId: idSchema });
