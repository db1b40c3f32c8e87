import type { Project } from '@pergola/domain/projects';
import { calculateProject, type Calculation } from '@pergola/engine';
import { sql, type RawBuilder } from 'kysely';

import type { ActorContext } from '../actor';
import { loadPriceList } from '../catalog/load-price-list';

function buildRowsByTable(
  { designs }: Project,
  { lines, cutList, calcVersion }: Calculation,
): Record<string, object[]> {
  const bars = cutList.flatMap((group) => group.bars.map((bar) => ({ group, bar })));
  return {
    designs: designs.map((design) => ({
      id: design.id,
      width_mm: design.widthMm,
      depth_mm: design.depthMm,
      height_mm: design.heightMm,
      mount: design.mount,
      post_count: design.postCount,
      series_id: design.seriesId,
      roof_type: design.roofType,
      slat_gap_mm: design.slatGapMm,
      color_code: design.colorCode,
      finish: design.finish,
    })),
    boq_lines: lines.map((line, index) => ({
      line_index: index,
      line_key: line.key,
      item_id: line.itemId,
      qty: line.qty,
      unit_price: line.unitPrice,
      line_total: line.lineTotal,
      calc_version: calcVersion,
    })),
    cut_bars: bars.map(({ group, bar }, index) => ({
      bar_index: index,
      line_key: group.key,
      item_id: group.itemId,
      stock_mm: bar.stockMm,
      cuts_mm: bar.cutsMm,
      offcut_mm: bar.offcutMm,
    })),
  };
}

/** Passes the rows as one JSON parameter: a large cut list exceeds PostgreSQL's limit on bind parameters. */
async function replaceRows(
  { transaction }: ActorContext,
  project: Project,
  table: RawBuilder<unknown>,
  rows: object[],
): Promise<void> {
  const json = JSON.stringify(
    rows.map((row) => ({ company_id: project.companyId, project_id: project.id, ...row })),
  );
  await sql`delete from ${table} where company_id = ${project.companyId} and project_id = ${project.id}`.execute(
    transaction,
  );
  await sql`insert into ${table} select * from json_populate_recordset(null::${table}, ${json})`.execute(
    transaction,
  );
}

/** Recalculates a locked project at the current prices, and rewrites its designs, boq_lines and cut_bars rows. */
export async function storeCalculation(context: ActorContext, project: Project): Promise<Calculation> {
  const priceList = await loadPriceList(context);
  const calculation = calculateProject(project, priceList);
  for (const [tableName, rows] of Object.entries(buildRowsByTable(project, calculation))) {
    await replaceRows(context, project, sql.table(tableName), rows);
  }
  await context.transaction
    .updateTable('projects')
    .set({ priceListRevision: priceList.revision })
    .where('companyId', '=', project.companyId)
    .where('id', '=', project.id)
    .where('priceListRevision', 'is distinct from', priceList.revision)
    .execute();
  return calculation;
}
