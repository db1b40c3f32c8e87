import { expect, test } from 'vitest';

import { indexEndAngles, listCutRuns } from './bar-group';
import { layOutBar } from './lay-out-bar';

// Inside its 1 unit margin, the bar is drawn at 1:10 and is 20 high.
const SCALE = { width: 602, height: 22, fontSize: 11, longestStockMm: 6000 };

/** The x of each piece's corners: top start, top end, bottom end, bottom start. */
function drawPieces({ cutsMm, endAnglesDeg = ['0', '0'], endTrimMm = 0 }) {
  const bar = { stockMm: 6000, cutsMm, offcutMm: 0, marks: cutsMm.map(() => 'A1') };
  const runs = listCutRuns(bar, indexEndAngles([{ mark: 'A1', endAnglesDeg }]));
  const contours = layOutBar(bar, runs, endTrimMm, SCALE).shapes.flatMap((shape) => shape.contours);
  return contours.filter(({ mark }) => mark).map(({ points }) => points.map(({ x }) => Number(x.toFixed(1))));
}

test('pieces are to scale, after the end trim and a kerf apart', () => {
  expect(drawPieces({ cutsMm: [2000, 1000], endTrimMm: 10 })).toEqual([
    [1, 201, 201, 1],
    [201.4, 301.4, 301.4, 201.4],
  ]);
});

test('a frame beam is drawn with opposed mitres', () => {
  expect(drawPieces({ cutsMm: [4000], endAnglesDeg: ['45', '45'] })).toEqual([[20, 380, 400, 0]]);
});

test('angles of opposite signs are drawn parallel', () => {
  expect(drawPieces({ cutsMm: [4000], endAnglesDeg: ['45', '-45'] })).toEqual([[20, 400, 380, 0]]);
});
