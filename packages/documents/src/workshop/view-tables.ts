import type { Assembly, Cassette, Point2 } from '@pergola/engine';
import { roleTerms, type Language } from '@pergola/locale';
import Big from 'big.js';

import type { Table, TableColumn } from '../page';
import { getJigDatumMm } from '../views/lay-out-jig';
import { getPostName, listDatumCorners } from '../views/lay-out-setting-out';
import { workshopTexts } from './texts';

function formatMm(valueMm: number): string {
  return String(Math.round(valueMm));
}

function getDiagonalMm(start: Point2, end: Point2): number {
  const squares = new Big(end.x).minus(start.x).pow(2).plus(new Big(end.y).minus(start.y).pow(2));
  return squares.sqrt().round().toNumber();
}

function createFigureColumn(heading: string): TableColumn {
  return { heading, align: 'right' };
}

/** Each post's centre by square offsets, and by two tapes from the datum corners. */
export function createPostTable({ posts, edges }: Assembly, language: Language): Table {
  const t = workshopTexts[language];

  const datumCorners = listDatumCorners(edges);
  const diagonalHeadings = datumCorners.map(({ name }) => t('diagonalFrom', { name }));
  const headings = [t('fromLeft'), t('fromBack'), ...diagonalHeadings, t('groundLevel')];
  return {
    columns: [
      { heading: t('post'), width: 44, style: 'strong' },
      { heading: t('mark'), width: 56 },
      ...headings.map(createFigureColumn),
    ],
    rows: posts.map(({ mark, centre, groundLevelMm }, index) => {
      const diagonalsMm = datumCorners.map(({ point }) => getDiagonalMm(point, centre));
      const figuresMm = [centre.x, centre.y, ...diagonalsMm, groundLevelMm];
      return [getPostName(index), mark, ...figuresMm.map(formatMm)];
    }),
  };
}

export function createCassetteTable(cassette: Cassette, language: Language): Table {
  const t = workshopTexts[language];
  const getRoleName = roleTerms[language];
  const datumMm = getJigDatumMm(cassette);
  const anglesByMark = new Map(cassette.angles.map((angle) => [angle.mark, angle]));
  const headings = [t('count'), t('length'), t('width'), t('firstAt'), t('pitch')];
  return {
    columns: [
      { heading: t('mark'), style: 'strong' },
      { heading: t('part') },
      ...headings.map(createFigureColumn),
    ],
    rows: [
      ...[...anglesByMark.values()].map(({ mark, lengthMm, widthMm }) => {
        const count = cassette.angles.filter((angle) => angle.mark === mark).length;
        return [mark, getRoleName('angle'), ...[count, lengthMm, widthMm].map(formatMm)];
      }),
      ...cassette.slats.map(({ mark, count, lengthMm, widthMm, y, pitchMm }) => [
        mark,
        getRoleName('slat'),
        ...[count, lengthMm, widthMm, y - datumMm].map(formatMm),
        count > 1 ? formatMm(pitchMm) : '',
      ]),
    ],
  };
}
