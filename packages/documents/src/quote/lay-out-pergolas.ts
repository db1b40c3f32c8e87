import { describeDesign } from '@pergola/domain/descriptions';
import type { QuoteContent, QuoteDocument } from '@pergola/domain/quotes';
import type { Assembly, Design } from '@pergola/engine';
import { getPergolaName, type Language } from '@pergola/locale';

import {
  CAPTION,
  createDrawingBlock,
  createImageBlock,
  createRule,
  createSpace,
  layOutColumns,
  layOutGrid,
  layOutHeading,
  layOutText,
  padBlock,
  stackBlocks,
  type Block,
} from '../page';
import { layOutAxonometric } from '../picture';
import { layOutPlan } from '../plan';
import { quoteTexts } from './texts';

const PICTURE_SIZE = { width: 400, height: 262 };
const PICTURE_PADDING = { x: 10, y: 10 };
const PLAN_VIEWPORT = { width: 274, height: PICTURE_SIZE.height, fontSize: 11 };
const SPECIFICATION_LABEL_WIDTH = 104;

function drawPicture(assembly: Assembly): Block {
  const size = {
    width: PICTURE_SIZE.width - 2 * PICTURE_PADDING.x,
    height: PICTURE_SIZE.height - 2 * PICTURE_PADDING.y,
  };
  return padBlock(createDrawingBlock(layOutAxonometric(assembly, size.width), size), PICTURE_PADDING, 'tint');
}

function layOutFigures(assembly: Assembly, pictureDataUri: string | null, language: Language): Block[] {
  const t = quoteTexts[language];
  const picture =
    pictureDataUri === null ? drawPicture(assembly) : createImageBlock(pictureDataUri, PICTURE_SIZE, 'cover');
  const plan = createDrawingBlock(layOutPlan(assembly, PLAN_VIEWPORT), PLAN_VIEWPORT);
  const addCaption = (figure: Block, caption: string): Block[] => [
    stackBlocks([
      figure,
      createSpace(3),
      ...layOutText(caption, { ...CAPTION, align: 'centre' }),
      createSpace(8),
    ]),
  ];
  return layOutColumns([
    { width: PICTURE_SIZE.width, blocks: addCaption(picture, t('pictureCaption')) },
    { width: PLAN_VIEWPORT.width, blocks: addCaption(plan, t('planCaption')) },
  ]);
}

function layOutSpecification(design: Design, { priceList, language }: QuoteContent): Block[] {
  return layOutGrid(describeDesign(design, priceList, language), 2, ({ label, value }, cellWidth) => {
    const width = cellWidth - SPECIFICATION_LABEL_WIDTH - 8;
    const columns = layOutColumns([
      {
        width: SPECIFICATION_LABEL_WIDTH,
        blocks: layOutText(label, { color: 'muted', width: SPECIFICATION_LABEL_WIDTH }),
      },
      { width, blocks: layOutText(value, { width }) },
    ]);
    return [createRule(), createSpace(3), ...columns, createSpace(3)];
  });
}

/** A picture, a plan and the specification of each pergola. The chosen snapshot stands for the first. */
export function layOutPergolas({ content, images }: QuoteDocument): Block[] {
  const { designs, assemblies, language } = content;
  return designs.flatMap((design, index) => {
    const assembly = assemblies[index];
    const pictureDataUri = index === 0 ? images.pictureDataUri : null;
    return [
      ...layOutHeading(getPergolaName(designs, design.id, language)),
      ...(assembly?.parts.length ? layOutFigures(assembly, pictureDataUri, language) : []),
      ...layOutSpecification(design, content),
    ];
  });
}
