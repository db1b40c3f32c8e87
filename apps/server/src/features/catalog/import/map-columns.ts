import {
  IMPORT_FIELDS,
  type ImportColumn,
  type ImportField,
  type ImportOptions,
  type ImportProblem,
  type PriceKind,
} from '@pergola/domain/catalog';

import { getCellText, type Cell } from './table';
import { recogniseHeading } from './vocabulary';

type Fields = (ImportField | null)[];

export interface ColumnMapping {
  columns: ImportColumn[];
  problems: ImportProblem[];
}

const SAMPLE_ROW_COUNT = 200;
const MAX_SAMPLE_LENGTH = 80;
const HEBREW_LETTER = /[א-ת]/;

export function isPriceField(field: ImportField | null): boolean {
  return field === 'unitPrice' || field === 'unitCost';
}

/** A field that several columns fit equally is left unmapped, for the user to choose. */
function recogniseFields(
  headings: string[],
  samples: string[][],
): { fields: Fields; problems: ImportProblem[] } {
  const candidates = headings.flatMap((text, index) => {
    const heading = recogniseHeading(text);
    if (heading === null) return [];
    const nameField = samples[index]?.some((sample) => HEBREW_LETTER.test(sample)) ? 'nameHe' : 'nameEn';
    return { ...heading, index, text, field: heading.field === 'name' ? nameField : heading.field };
  });

  const fields: Fields = headings.map(() => null);
  const problems: ImportProblem[] = [];
  for (const field of IMPORT_FIELDS) {
    const matches = candidates.filter((candidate) => candidate.field === field);
    const preferredMatches = matches.filter((match) => !match.isFallback);
    const [match, ...otherMatches] = preferredMatches.length > 0 ? preferredMatches : matches;
    if (match === undefined) continue;
    if (otherMatches.length === 0) {
      fields[match.index] = field;
    } else {
      const value = [match, ...otherMatches].map(({ text }) => text).join(', ');
      problems.push({ code: 'ambiguous-column', rowNumber: null, field, value });
    }
  }
  return { fields, problems };
}

function parseColumnsOption(columns: string): Fields {
  return columns.split(',').map((name) => IMPORT_FIELDS.find((field) => field === name) ?? null);
}

/** `priceKind` decides what a file's only price column holds. */
function applyPriceKind(fields: Fields, priceKind: PriceKind | undefined): Fields {
  if (priceKind === undefined || fields.filter(isPriceField).length !== 1) return fields;
  const priceField = priceKind === 'cost' ? 'unitCost' : 'unitPrice';
  return fields.map((field) => (isPriceField(field) ? priceField : field));
}

export function mapColumns(headings: string[], dataRows: Cell[][], options: ImportOptions): ColumnMapping {
  const sampleRows = dataRows.slice(0, SAMPLE_ROW_COUNT);
  const samples = headings.map((_heading, index) =>
    sampleRows.map((row) => getCellText(row[index])).filter((text) => text !== ''),
  );
  const { fields, problems } =
    options.columns === undefined
      ? recogniseFields(headings, samples)
      : { fields: parseColumnsOption(options.columns), problems: [] };
  const mappedFields = applyPriceKind(fields, options.priceKind);
  const columns = headings.map((heading, index) => ({
    heading: heading.slice(0, MAX_SAMPLE_LENGTH),
    sample: samples[index]?.[0]?.slice(0, MAX_SAMPLE_LENGTH) ?? '',
    field: mappedFields[index] ?? null,
  }));
  return { columns, problems };
}
