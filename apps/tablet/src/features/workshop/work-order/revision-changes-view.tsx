import { formatCutRun } from '@pergola/documents/bars';
import { joinDetails } from '@pergola/documents/details';
import type { PartCount, RevisionChanges } from '@pergola/domain/workshop';
import { formatDecimal, getLocalizedName, roleTerms, unitTerms } from '@pergola/locale';
import type { ReactNode } from 'react';

import { Stack, Text, useLanguage, useTexts, ValueRow, type ColorName } from '../../../ui';
import { workOrderTexts } from './texts';

interface ChangeRow {
  label: string;
  value: string;
}

function ChangeSection({
  title,
  color,
  rows,
}: {
  title: string;
  color: ColorName;
  rows: ChangeRow[];
}): ReactNode {
  if (rows.length === 0) return null;
  return (
    <Stack gap="xs" role="group" aria-label={title}>
      <Text variant="heading" color={color}>
        {title}
      </Text>
      {rows.map((row, index) => (
        <ValueRow key={index} {...row} />
      ))}
    </Stack>
  );
}

export function RevisionChangesView({ changes }: { changes: RevisionChanges }): ReactNode {
  const t = useTexts(workOrderTexts);
  const language = useLanguage();

  function describePart(part: PartCount, note?: string): ChangeRow {
    return { label: joinDetails([roleTerms[language](part.role), note]), value: formatCutRun(part) };
  }

  const scrapRows = changes.scrapParts.map((part) => describePart(part));
  const addedRows = [
    ...changes.addedParts.map(({ widthMm, ...part }) =>
      describePart(part, widthMm ? t('width', { widthMm }) : undefined),
    ),
    ...changes.addedHardware.map((item) => ({
      label: getLocalizedName(item, language),
      value: `${formatDecimal(item.qty)} ${unitTerms[language](item.unit)}`,
    })),
  ];
  const relabelledRows = changes.relabelledParts.map((part) =>
    describePart(part, t('previousMark', { mark: part.previousMark })),
  );
  return (
    <Stack gap="lg">
      <ValueRow label={t('kept')} value={String(changes.keptPieceCount)} />
      {addedRows.length + scrapRows.length === 0 && <Text color="textMuted">{t('noPartChanges')}</Text>}
      <ChangeSection title={t('toScrap')} color="danger" rows={scrapRows} />
      <ChangeSection title={t('toAdd')} color="success" rows={addedRows} />
      <ChangeSection title={t('toRelabel')} color="warning" rows={relabelledRows} />
    </Stack>
  );
}
