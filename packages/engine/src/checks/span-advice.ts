import type { BuiltAssembly } from '../assembly/build-assembly';
import { exceedsLength } from '../frame/joints';
import type { Beam } from '../frame/lay-out-frame';
import { listPostOffsets } from '../frame/place-posts';
import type { TieRod } from '../frame/tie-rods';
import { MM, roundToMm, type Micrometres } from '../geometry/fixed-point';
import { getSize, type Range } from '../geometry/polygon';
import type { Part, PartRole } from '../model/assembly';
import type { Advice, Fix } from '../model/problems';
import { findOversizePiece, planSupports } from './plan-supports';

/** The longest stretch between a beam's ends, posts and tie rods. */
function findLongestSpan(
  beam: Beam,
  beamIndex: number,
  postOffsets: Micrometres[],
  tieRods: TieRod[],
): Range {
  const rodOffsets = tieRods.filter((rod) => rod.beamIndex === beamIndex).map((rod) => rod.offset);
  const supports = [...postOffsets, ...rodOffsets, beam.length].sort((first, second) => first - second);
  let longest = { min: 0, max: 0 };
  let min = 0;
  for (const support of supports) {
    const max = Math.min(support, beam.length);
    if (max - min > getSize(longest)) longest = { min, max };
    min = max;
  }
  return longest;
}

function getLongestPostSpanMm({ context, tieRods }: BuiltAssembly): number {
  const positions = context.posts.map((post) => post.position);
  const spans = context.roof.beams.map((beam, beamIndex) =>
    beam.isWall
      ? 0
      : getSize(findLongestSpan(beam, beamIndex, listPostOffsets(positions, beamIndex), tieRods)),
  );
  return roundToMm(Math.max(...spans));
}

function getLongestPartMm(parts: Part[], role: PartRole): number {
  return parts.reduce(
    (longestMm, part) => (part.role === role && part.lengthMm > longestMm ? part.lengthMm : longestMm),
    0,
  );
}

function listSupportFixes({ context, tieRods }: BuiltAssembly, needsCrossBeam: boolean): Fix[] {
  const { maxPostSpanMm, maxDividerSpanMm } = context.series.rules;
  const maxLength = maxPostSpanMm * MM;
  const plan = planSupports(context, {
    maxDividerLength: needsCrossBeam ? maxDividerSpanMm * MM : null,
    findOverlongSpan: (beam, beamIndex, postOffsets) => {
      const span = findLongestSpan(beam, beamIndex, postOffsets, tieRods);
      if (exceedsLength(span, maxLength)) return { min: span.min, max: span.max, maxLength };
      // Automatic posts move when others are added, and must still stand under every joint.
      return context.design.hasJoints
        ? findOversizePiece(beam, postOffsets, context.series.rules)
        : undefined;
    },
  });
  if (plan === null || plan.addedPostCount + plan.addedCrossBeamCount <= 0) return [];
  return [{ kind: 'add-supports', ...plan, designId: context.design.id }];
}

export function listSpanAdvice(built: BuiltAssembly): Advice[] {
  const { design, series } = built.context;
  const { parts } = built.assembly;
  const spans = [
    { code: 'post-span', spanMm: getLongestPostSpanMm(built), limitMm: series.rules.maxPostSpanMm },
    {
      code: 'divider-span',
      spanMm: getLongestPartMm(parts, 'divider'),
      limitMm: series.rules.maxDividerSpanMm,
    },
    { code: 'slat-span', spanMm: getLongestPartMm(parts, 'slat'), limitMm: series.rules.maxSlatSpanMm },
  ] as const;
  const exceeded = spans.filter(({ spanMm, limitMm }) => spanMm > limitMm);
  const needsCrossBeam = exceeded.some(({ code }) => code === 'divider-span');
  const fixes = exceeded.length > 0 ? listSupportFixes(built, needsCrossBeam) : [];

  return exceeded.map((span): Advice => ({
    ...span,
    designId: design.id,
    fixes: span.code === 'slat-span' ? [] : fixes,
  }));
}
