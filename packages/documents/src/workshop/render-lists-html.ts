import { layOutHeading, layOutTable, type Table } from '../page';
import { layOutCutList, type CutListContent } from './lay-out-cut-list';
import { renderWorkshopDocument, type WorkshopHeader } from './render-workshop-document';

export interface TitledTable extends Table {
  title: string;
}

/** Bars alone, as for a batch. */
export function renderCutListHtml(header: WorkshopHeader, content: CutListContent): string {
  return renderWorkshopDocument(header, layOutCutList(content, header.language));
}

/** A document of tables, as for a purchase list. A table without rows is left out. */
export function renderTablesHtml(header: WorkshopHeader, tables: TitledTable[]): string {
  const filledTables = tables.filter((table) => table.rows.length > 0);
  return renderWorkshopDocument(
    header,
    filledTables.flatMap((table) => [...layOutHeading(table.title), ...layOutTable(table)]),
  );
}
