import type { Assembly, Edge, PartRole } from '..';
import type { Piece } from './contacts';

const TOLERANCE_MM = 0.2;
const BEAMS: PartRole[] = ['front-beam', 'wall-beam', 'side-beam', 'cross-beam'];
const MEMBERS: PartRole[] = [...BEAMS, 'divider'];

/** What each role rests on: at least `count` pieces of these roles, no further than `gapMm` away. */
const CARRIERS: Record<PartRole, { roles: PartRole[]; count: number; gapMm?: number }> = {
  // The one exception: a post carries these.
  post: { roles: BEAMS, count: 1 },
  'front-beam': { roles: BEAMS, count: 2 },
  'wall-beam': { roles: BEAMS, count: 2 },
  'side-beam': { roles: BEAMS, count: 2 },
  'cross-beam': { roles: BEAMS, count: 2 },
  divider: { roles: BEAMS, count: 2 },
  angle: { roles: MEMBERS, count: 1 },
  slat: { roles: ['angle'], count: 2 },
  // A pin bridges half of the blade clearance.
  blade: { roles: BEAMS, count: 2, gapMm: 20 },
  infill: { roles: BEAMS, count: 1 },
  'link-bar': { roles: ['blade'], count: 1 },
  // A batten with no risers lies directly on the frame.
  batten: { roles: ['riser', ...MEMBERS], count: 1 },
  riser: { roles: MEMBERS, count: 1 },
  // Risers round down, and one shorter than 10 mm is left out.
  sheet: { roles: ['batten', 'sheet'], count: 1, gapMm: 10 },
  flashing: { roles: ['sheet'], count: 1 },
  gutter: { roles: BEAMS, count: 1 },
  downpipe: { roles: ['gutter'], count: 1 },
  // It hangs from its wall anchor.
  'tie-rod': { roles: [], count: 0 },
  'led-strip': { roles: MEMBERS, count: 1 },
  'screen-upright': { roles: BEAMS, count: 1, gapMm: 8 },
  'screen-slat': { roles: ['screen-upright'], count: 2 },
  'zip-screen': { roles: BEAMS, count: 1, gapMm: 8 },
};

function describePiece({ part, corners }: Piece): string {
  return `${part.role} ${part.mark} of ${part.lengthMm} at ${Object.values(corners[0]!).map(Math.round)}`;
}

export function findOverlaps(pieces: Piece[]): string[] {
  return pieces.flatMap((piece) =>
    piece.neighbours
      .filter(({ gapMm }) => gapMm < -TOLERANCE_MM)
      .map((other) => `${describePiece(piece)} overlaps ${describePiece(other.piece)} by ${-other.gapMm}`),
  );
}

function touchesWall({ corners }: Piece, { start, end, lengthMm, isWall }: Edge, gapMm: number): boolean {
  const getDistance = (x: number, y: number) =>
    Math.abs((x - start.x) * (end.y - start.y) - (y - start.y) * (end.x - start.x)) / lengthMm;
  return isWall && corners.some(({ x, y }) => getDistance(x, y) <= gapMm);
}

function isAnchored(piece: Piece, { edges, posts }: Assembly): boolean {
  const { role, mark, section } = piece.part;
  if (role === 'wall-beam') return edges.some((edge) => touchesWall(piece, edge, TOLERANCE_MM));
  if (role === 'tie-rod') return edges.some((edge) => touchesWall(piece, edge, section.heightMm / 2));
  // The foot bracket is 10 mm thick.
  return posts.some((post) => post.mark === mark && piece.box[2].min === post.groundLevelMm + 10);
}

/** Pieces that lack their role's carriers, or whose carriers do not lead to a wall or the ground. */
export function findUncarriedPieces(pieces: Piece[], assembly: Assembly): string[] {
  const dependants = new Map<Piece, Piece[]>(pieces.map((piece) => [piece, []]));
  const carried = new Set<Piece>();
  for (const piece of pieces) {
    const { roles, count, gapMm = 0 } = CARRIERS[piece.part.role];
    const carriers = piece.neighbours.filter(
      (other) => roles.includes(other.piece.part.role) && other.gapMm <= gapMm + TOLERANCE_MM,
    );
    if (carriers.length < count) continue;
    if (isAnchored(piece, assembly)) carried.add(piece);
    for (const { piece: carrier } of carriers) {
      if (piece.part.role === 'post') dependants.get(piece)!.push(carrier);
      else dependants.get(carrier)!.push(piece);
    }
  }
  for (const piece of carried) {
    for (const dependant of dependants.get(piece)!) carried.add(dependant);
  }
  return pieces.filter((piece) => !carried.has(piece)).map(describePiece);
}
