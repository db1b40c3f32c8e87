import {
  IMPORT_FIELDS,
  type ImportColumn,
  type ImportField,
  type ImportOptions,
  type ImportProblem,
  type PriceKind,
} from '@pergola/domain/catalog';

import { getCellText, type Cell } from './table';
import { recogniseHeading, type HeadingField } from './vocabulary';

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

/** The field of a name column whose heading gives no language. It yields to a heading that gives one. */
function chooseNameField(
  samples: string[],
  statedFields: (HeadingField | undefined)[],
): ImportField | undefined {
  const fields: ImportField[] = samples.some((sample) => HEBREW_LETTER.test(sample))
    ? ['nameHe']
    : ['nameEn', 'nameHe'];
  return fields.find((field) => !statedFields.includes(field));
}

/** A field that several columns fit equally is left unmapped, for the user to choose. */
function recogniseFields(
  headings: string[],
  samples: string[][],
): { fields: Fields; problems: ImportProblem[] } {
  const recognisedHeadings = headings.map(recogniseHeading);
  const statedFields = recognisedHeadings.map((heading) => heading?.field);
  const candidates = recognisedHeadings.flatMap((heading, index) => {
    if (heading === null) return [];
    const field =
      heading.field === 'name' ? chooseNameField(samples[index] ?? [], statedFields) : heading.field;
    return { ...heading, index, text: headings[index], field };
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
