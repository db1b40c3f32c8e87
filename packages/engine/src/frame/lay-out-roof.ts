import { getProfile, type DesignContext } from '../assembly/profiles';
import { UnbuildableDesignError } from '../assembly/unbuildable-design-error';
import { createValueFix } from '../checks/field-fixes';
import { clipPolygon, fitStrip } from '../geometry/convex';
import { divideDown, divideUp, MM, type Micrometres } from '../geometry/fixed-point';
import { getExtent, getSize, type Axis, type Polygon } from '../geometry/polygon';
import { divideRange, getGaps } from '../geometry/ranges';
import { createCrossBeam, type Beam, type Frame, type Zone } from './lay-out-frame';

/** A convex part of a zone between cross beams: a louver module, or an area that dividers split into bays. */
interface Field {
  polygon: Polygon;
  zone: Zone;
}

export interface Roof {
  /** The frame's beams, then the cross beams. */
  beams: Beam[];
  fields: Field[];
}

const MIN_FIELD_DEPTH = 500 * MM;

/** Splits a field into `count` equal ones along `axis`, with a beam between neighbours. */
function splitField(context: DesignContext, field: Field, axis: Axis, count: number): Roof {
  if (count <= 1) return { beams: [], fields: [field] };
  const { polygon, zone } = field;
  const profile = getProfile(context, 'cross-beam');
  const ranges = divideRange(getExtent(polygon, axis), count, profile.width);
  if (ranges.some((range) => getSize(range) <= 0)) {
    throw new UnbuildableDesignError({ code: 'part-too-short', role: 'divider' });
  }
  return {
    beams: getGaps(ranges).map((gap) => createCrossBeam(profile, fitStrip(polygon, axis, gap))),
    fields: ranges.map((range) => ({ polygon: clipPolygon(polygon, axis, range), zone })),
  };
}

function splitFields(
  context: DesignContext,
  roof: Roof,
  axis: Axis,
  getCount: (size: Micrometres) => number,
): Roof {
  const results = roof.fields.map((field) =>
    splitField(context, field, axis, getCount(getSize(getExtent(field.polygon, axis)))),
  );
  return {
    beams: [...roof.beams, ...results.flatMap((result) => result.beams)],
    fields: results.flatMap((result) => result.fields),
  };
}

/** The fewest fields into which beams split `size` so that none is larger than `maxSize`. */
export function countFields(context: DesignContext, size: Micrometres, maxSize: Micrometres): number {
  if (size <= maxSize) return 1;
  const { width } = getProfile(context, 'cross-beam');
  return divideUp(size + width, maxSize + width);
}

export function getMaxZoneDepth(frame: Frame): Micrometres {
  return Math.max(...frame.zones.map((zone) => getSize(getExtent(zone.polygon, 'y'))));
}

/** Adds the beams between louver modules, or the design's cross beams. */
export function layOutRoof(context: DesignContext, frame: Frame): Roof {
  const { design, series } = context;
  const unsplit = {
    beams: frame.beams,
    fields: frame.zones.map((zone) => ({ polygon: zone.polygon, zone })),
  };

  if (design.roofType === 'louvers') {
    const { maxBladeSpanMm, maxModuleLengthMm } = series.rules;
    const columns = splitFields(context, unsplit, 'x', (size) =>
      countFields(context, size, maxBladeSpanMm * MM),
    );
    return splitFields(context, columns, 'y', (size) => countFields(context, size, maxModuleLengthMm * MM));
  }

  if (design.crossBeamCount === 0) return unsplit;
  const maxDepth = getMaxZoneDepth(frame);
  const fieldCount = design.crossBeamCount + 1;
  if (fieldCount * MIN_FIELD_DEPTH > maxDepth) {
    const max = Math.max(0, divideDown(maxDepth, MIN_FIELD_DEPTH) - 1);
    throw new UnbuildableDesignError({ code: 'out-of-range', min: 0, max }, 'crossBeamCount', [
      createValueFix(design, 'crossBeamCount', max),
    ]);
  }
  // The deepest zone takes every cross beam; a shallower one takes enough to keep its fields no deeper.
  return splitFields(context, unsplit, 'y', (depth) => divideUp(depth * fieldCount, maxDepth));
}
