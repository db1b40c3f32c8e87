import type { Language } from '@pergola/locale';

import {
  CAPTION,
  createRule,
  createSpace,
  joinDetails,
  layOutFacts,
  layOutText,
  renderDocument,
  type Block,
  type LabeledValue,
} from '../page';
import { workshopTexts } from './texts';

/** The title block of a workshop document. */
export interface WorkshopHeader {
  language: Language;
  companyName: string;
  /** The kind of document, such as "Work order 41". */
  title: string;
  /** What it is about, such as the project's name. */
  subject: string;
  facts: LabeledValue[];
  /** When false, every page warns against cutting. */
  isReleased: boolean;
}

export function renderWorkshopDocument(header: WorkshopHeader, blocks: Block[]): string {
  const { language, companyName, title, subject } = header;
  return renderDocument({
    language,
    title,
    footer: joinDetails([title, subject, companyName]),
    stamp: header.isReleased ? null : workshopTexts[language]('notReleased'),
    blocks: [
      ...layOutText(companyName, CAPTION),
      ...layOutText(title, { style: 'title' }),
      ...layOutText(subject, { style: 'heading' }),
      createSpace(8),
      createRule('ink', 2),
      ...layOutFacts(header.facts, 4),
      ...blocks,
    ],
  });
}
