import { isBarCut, type BatchJob, type SawBar } from '@pergola/domain/workshop';
import type { CatalogItem } from '@pergola/engine';
import type { Language } from '@pergola/locale';

import { joinDetails } from '../details';
import { createSawList, getFullMark, LABELS_PER_FILE, productionTexts, type SawList } from '../saw-list';
import type { PartLabel, WorkshopHeader } from '../workshop';

/** The list of open work leaves out the bars that are already cut, so a reprint cannot have them cut again. */
export function createPrintedList(
  { bars, items, isOpen }: { bars: SawBar[]; items: CatalogItem[]; isOpen: boolean },
  language: Language,
): SawList & Pick<WorkshopHeader, 'facts'> {
  const printedBars = isOpen ? bars.filter((bar) => !isBarCut(bar)) : bars;
  const omittedCount = bars.length - printedBars.length;
  const omission = { label: productionTexts[language]('omittedCutBars'), value: String(omittedCount) };
  return { ...createSawList(printedBars, items), facts: omittedCount > 0 ? [omission] : [] };
}

/** One file's labels: one for each piece that is needed, in the order of cutting. */
export function listLabels(
  bars: SawBar[],
  items: CatalogItem[],
  jobs: Pick<BatchJob, 'workOrderNumber' | 'customerName' | 'projectName'>[],
  fileIndex = 0,
): PartLabel[] {
  const jobNames = new Map(
    jobs.map((job) => [job.workOrderNumber, joinDetails([job.customerName, job.projectName])]),
  );
  const labels = createSawList(bars, items).groups.flatMap(({ sawBars, itemCode, coating }) =>
    sawBars
      .flatMap((bar) => bar.pieces)
      .filter((piece) => !piece.isScrap)
      .map((piece) => ({
        part: { ...piece, mark: getFullMark(piece), itemCode, coating },
        jobName: jobNames.get(piece.workOrderNumber) ?? '',
      })),
  );
  return labels.slice(fileIndex * LABELS_PER_FILE, (fileIndex + 1) * LABELS_PER_FILE);
}
