import { floorToMm, MM, type Micrometres } from '../geometry/fixed-point';
import { getExtent, getPointAt, getSize, type Polygon, type Vertex } from '../geometry/polygon';
import { getMidpoint } from '../geometry/ranges';
import type { Strip } from '../geometry/strip';
import type { Cassette, Part } from '../model/assembly';
import type { Point2 } from '../model/geometry';
import { toPlanPoint2, type Orientation } from '../outline/orientation';

export interface FilledBay {
  polygon: Polygon;
  slats: { part: Part; strip: Strip; count: number; pitch: Micrometres }[];
  angles: { part: Part; strip: Strip }[];
}

type Jig = Pick<Cassette, 'widthMm' | 'lengthMm' | 'slats' | 'angles'>;

function createJig({ polygon, slats, angles }: FilledBay): Jig {
  const xRange = getExtent(polygon, 'x');
  const yRange = getExtent(polygon, 'y');
  const toJigPoint = ({ x, y }: Vertex): Point2 => ({ x: (x - xRange.min) / MM, y: (y - yRange.min) / MM });
  return {
    widthMm: floorToMm(getSize(xRange)),
    lengthMm: floorToMm(getSize(yRange)),
    slats: slats.map(({ part, strip, count, pitch }) => ({
      mark: part.mark,
      lengthMm: part.lengthMm,
      widthMm: part.section.widthMm,
      x: (Math.min(strip.start.near, strip.start.far) - xRange.min) / MM,
      y: (strip.line.start.y - yRange.min) / MM,
      count,
      pitchMm: pitch / MM,
    })),
    angles: angles.map(({ part, strip }) => ({
      mark: part.mark,
      lengthMm: part.lengthMm,
      widthMm: part.section.widthMm,
      start: toJigPoint(getPointAt(strip.line, strip.start.near, strip.width / 2)),
      end: toJigPoint(getPointAt(strip.line, strip.end.near, strip.width / 2)),
    })),
  };
}

function isSamePosition(first: Point2, second: Point2): boolean {
  return Math.abs(first.x - second.x) < 0.5 && Math.abs(first.y - second.y) < 0.5;
}

/** The same parts in the same positions, to the millimetre. */
function isSameJig(first: Jig, second: Jig): boolean {
  return (
    first.slats.length === second.slats.length &&
    first.angles.length === second.angles.length &&
    first.slats.every((slat, index) => {
      const other = second.slats[index];
      return slat.mark === other?.mark && slat.count === other.count && isSamePosition(slat, other);
    }) &&
    first.angles.every(({ mark, start }) =>
      second.angles.some((other) => other.mark === mark && isSamePosition(other.start, start)),
    )
  );
}

export function groupCassettes(
  bays: FilledBay[],
  gapMm: number,
  markPrefix: string,
  orientation: Orientation,
): Cassette[] {
  const cassettes: Cassette[] = [];
  for (const bay of bays) {
    const jig = createJig(bay);
    const centre = toPlanPoint2(orientation, {
      x: getMidpoint(getExtent(bay.polygon, 'x')),
      y: getMidpoint(getExtent(bay.polygon, 'y')),
    });
    const identical = cassettes.find((cassette) => isSameJig(cassette, jig));
    if (identical) identical.count = identical.centres.push(centre);
    else
      cassettes.push({
        mark: `${markPrefix}-C${cassettes.length + 1}`,
        count: 1,
        gapMm,
        ...jig,
        centres: [centre],
      });
  }
  return cassettes;
}
