import type { Project } from '@pergola/domain/projects';
import type { BoqLine, CutBar, Design } from '@pergola/engine';
import type { ColumnType } from 'kysely';

import type { JsonColumn } from '../../db/column-types';

interface ProjectReference {
  companyId: string;
  projectId: string;
}

type DesignColumn =
  | 'id'
  | 'widthMm'
  | 'depthMm'
  | 'heightMm'
  | 'mount'
  | 'postCount'
  | 'seriesId'
  | 'roofType'
  | 'slatGapMm'
  | 'colorCode'
  | 'finish';

export interface ProjectTables {
  projects: Omit<Project, 'designs' | 'adjustments'> & {
    designs: JsonColumn<Project['designs']>;
    adjustments: JsonColumn<Project['adjustments']>;
    searchText: string;
    priceListRevision: string | null;
    fieldEditors: ColumnType<Record<string, string>, never, string>;
  };
  designs: ProjectReference & Pick<Design, DesignColumn>;
  boqLines: ProjectReference &
    Pick<BoqLine, 'itemId' | 'qty' | 'unitPrice' | 'lineTotal'> & {
      lineIndex: number;
      lineKey: string;
      calcVersion: string;
    };
  cutBars: ProjectReference & CutBar & { barIndex: number; lineKey: string; itemId: string };
  issuedChangeNumbers: { companyId: string; changeNumber: number };
  projectChanges: ProjectReference & { changeNumber: number; version: number };
}
