import type { WorkOrder } from '@pergola/domain/workshop';
import { formatCalendarDate } from '@pergola/locale';

import { joinDetails } from '../details';
import { writePlansDxf } from '../dxf';
import { productionTexts, type PrintRequest } from '../saw-list';
import { renderLabelsHtml, renderPlansHtml } from '../workshop';
import { workshopTexts } from '../workshop/texts';
import { createHeader, type PrintContext } from './print-context';
import { createPrintedList, listLabels } from './printed-bars';

function isReleased({ status, needsReissue }: WorkOrder): boolean {
  return status !== 'cancelled' && !needsReissue;
}

/** Both documents cover only the work order's own list. A batch prints its own bars and labels. */
export function renderWorkOrderHtml(input: PrintContext & PrintRequest & { workOrder: WorkOrder }): string {
  const { workOrder, language } = input;
  const { number, revision, content, installationOn } = workOrder;
  const t = productionTexts[language];
  const tWorkshop = workshopTexts[language];
  const title = `${t('workOrder', { number })} · ${t('revision', { revision })}`;
  const bars = workOrder.bars.filter((bar) => bar.batchId === null);
  if (input.document === 'labels') {
    return renderLabelsHtml(
      listLabels(bars, content.items, [{ ...workOrder, workOrderNumber: number }], input.labelFileIndex),
      title,
      language,
    );
  }

  const list = createPrintedList(
    { bars, items: content.items, isOpen: workOrder.status === 'in_production' },
    language,
  );
  const facts = [
    { label: tWorkshop('customer'), value: workOrder.customerName },
    { label: tWorkshop('site'), value: workOrder.siteAddress },
    { label: t('dueOn'), value: formatCalendarDate(workOrder.dueOn, language) },
    { label: t('installationOn'), value: installationOn && formatCalendarDate(installationOn, language) },
    { label: t('quote'), value: String(workOrder.quoteNumber) },
    { label: t('omittedBatches'), value: joinDetails(workOrder.batches.map((batch) => t('batch', batch))) },
    ...list.facts,
  ];
  const header = createHeader(input, {
    title,
    subject: workOrder.projectName,
    facts,
    isReleased: isReleased(workOrder),
  });
  return renderPlansHtml(header, { ...content, cutList: list.groups });
}

export function writeWorkOrderDxf(workOrder: WorkOrder): Uint8Array {
  return writePlansDxf({ assemblies: workOrder.content.assemblies, isReleased: isReleased(workOrder) });
}
