import type { Calculation } from '@pergola/engine';
import {
  formatDecimal,
  formatSize,
  getLocalizedName,
  roleTerms,
  unitTerms,
  type Language,
} from '@pergola/locale';
import type { ReactNode } from 'react';

import { Panel, Row, Stack, Text, useLanguage } from '../../../ui';
import { ValueChange } from '../value-change';
import { seriesTexts } from './texts';

type ValueByLabel = Map<string, string>;

function describeParts({ assemblies }: Calculation, language: Language): ValueByLabel {
  const sizesByRole: ValueByLabel = new Map();
  for (const { role, count, lengthMm } of assemblies.flatMap(({ parts }) => parts)) {
    const label = roleTerms[language](role);
    sizesByRole.set(label, [sizesByRole.get(label), formatSize(count, lengthMm)].filter(Boolean).join('\n'));
  }
  return sizesByRole;
}

function describeHardware({ lines }: Calculation, language: Language): ValueByLabel {
  return new Map(
    lines
      .filter(({ explanation }) => explanation.kind === 'hardware')
      .map((line) => [
        getLocalizedName(line, language),
        `${formatDecimal(line.qty)} ${unitTerms[language](line.unit)}`,
      ]),
  );
}

function Comparison({
  title,
  before,
  after,
}: {
  title: string;
  before: ValueByLabel;
  after: ValueByLabel;
}): ReactNode {
  const labels = [...new Set([...after.keys(), ...before.keys()])];
  if (labels.length === 0) return null;
  return (
    <Panel title={title}>
      <Stack gap="xs">
        {labels.map((label) => (
          <Row key={label} justify="space-between" align="flex-start">
            <Text variant="label" color="textMuted">
              {label}
            </Text>
            <ValueChange before={before.get(label) ?? '0'} after={after.get(label) ?? '0'} />
          </Row>
        ))}
      </Stack>
    </Panel>
  );
}

/** The sample's parts and hardware, each as saved → as edited. */
export function SampleParts({ saved, edited }: { saved: Calculation; edited: Calculation }): ReactNode {
  const language = useLanguage();
  const t = seriesTexts[language];
  return (
    <>
      <Comparison
        title={t('parts')}
        before={describeParts(saved, language)}
        after={describeParts(edited, language)}
      />
      <Comparison
        title={t('hardware')}
        before={describeHardware(saved, language)}
        after={describeHardware(edited, language)}
      />
    </>
  );
}
