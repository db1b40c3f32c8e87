import type { Batch } from '@pergola/domain/workshop';

import { joinDetails } from '../details';
import { productionTexts, type PrintRequest } from '../saw-list';
import { renderCutListHtml, renderLabelsHtml } from '../workshop';
import { createHeader, type PrintContext } from './print-context';
import { createPrintedList, listLabels } from './printed-bars';

export function renderBatchHtml(input: PrintContext & PrintRequest & { batch: Batch }): string {
  const { language } = input;
  const { number, status, bars, items, jobs } = input.batch;
  const t = productionTexts[language];
  const title = t('batch', { number });
  if (input.document === 'labels')
    return renderLabelsHtml(listLabels(bars, items, jobs, input.labelFileIndex), title, language);

  const list = createPrintedList({ bars, items, isOpen: status === 'ready' }, language);
  const jobFacts = jobs.map((job) => ({
    label: t('workOrder', { number: job.workOrderNumber }),
    value: joinDetails([job.customerName, job.projectName]),
  }));
  const isReleased = !jobs.some((job) => job.needsReissue);
  const subject = t('jobCount', { count: jobs.length });
  return renderCutListHtml(
    createHeader(input, { title, subject, facts: [...jobFacts, ...list.facts], isReleased }),
    list,
  );
}
