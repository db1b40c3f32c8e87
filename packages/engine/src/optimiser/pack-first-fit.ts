import { firstFitDecreasing } from '../cutting/first-fit-decreasing';
import type { CutBar } from '../model/cutting';
import { mergeIdenticalPatterns, type Problem, type Solution } from './problem';

function cutFirstFit({ sizes, demands, stocks, supplies }: Problem): CutBar[] | null {
  try {
    return firstFitDecreasing({
      parts: sizes.map((lengthMm, index) => ({ lengthMm, count: demands[index] ?? 0 })),
      stock: stocks.map(({ capacity }, index) => ({
        lengthMm: capacity,
        count: supplies[index] === Infinity ? undefined : supplies[index],
      })),
      kerfMm: 0,
    }).bars;
  } catch (error) {
    if (error instanceof RangeError) return null;
    throw error;
  }
}

/** The first-fit decreasing plan, which the optimiser must never do worse than. Null when the stock runs out. */
export function buildFirstFitSolution(problem: Problem): Solution | null {
  const { sizes, stocks } = problem;
  const supplies = [...problem.supplies];
  const uses = cutFirstFit(problem)?.map(({ stockMm, cutsMm }) => {
    const stockIndex = stocks.findIndex(
      ({ capacity }, index) => capacity === stockMm && supplies[index] !== 0,
    );
    supplies[stockIndex] = (supplies[stockIndex] ?? 0) - 1;
    return { stockIndex, pieces: cutsMm.map((size) => sizes.indexOf(size)), barCount: 1 };
  });
  return uses === undefined ? null : mergeIdenticalPatterns(uses);
}
