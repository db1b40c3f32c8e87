import { removeUnknownServices } from '@pergola/domain/adjustments';
import { describeAdvice, describeProblem } from '@pergola/domain/descriptions';
import type { Project } from '@pergola/domain/projects';
import {
  EMPTY_ADJUSTMENTS,
  findRoofRate,
  type Calculation,
  type PriceList,
  type PricingAdjustments,
} from '@pergola/engine';
import { commonTexts } from '@pergola/locale';
import type { ReactNode } from 'react';

import { useAppNavigation } from '../../navigation';
import { Button, Notice, Panel, Stack, useLanguage, useTexts } from '../../ui';
import { StarterPricesNotice } from '../catalog/starter-prices-notice';
import { usePermission } from '../session';
import { RateRow } from './rate-row';
import { boqTexts } from './texts';

interface BoqHeaderProps {
  project: Project;
  calculation: Calculation;
  priceList: PriceList;
  getPergolaLabel: (designId: string | null) => string | undefined;
  onSave: (adjustments: PricingAdjustments) => void;
}

/** What to know before reading the lines, and each pergola's rate. */
export function BoqHeader({
  project,
  calculation,
  priceList,
  getPergolaLabel,
  onSave,
}: BoqHeaderProps): ReactNode {
  const t = useTexts(boqTexts);
  const tCommon = useTexts(commonTexts);
  const language = useLanguage();
  const navigation = useAppNavigation();
  const canRemoveLines = usePermission('boq.delete');
  const { adjustments } = project;
  const [problem] = calculation.problems;

  return (
    <Stack padding="lg">
      {problem && (
        <Notice tone="danger" title={t('incomplete')} message={describeProblem(problem, language)}>
          {problem.designId === null ? (
            canRemoveLines && (
              <Button
                label={tCommon('remove')}
                onPress={() => onSave(removeUnknownServices(adjustments, priceList))}
              />
            )
          ) : (
            <Button
              label={t('openEditor')}
              onPress={() => navigation.popTo('ProjectEditor', { projectId: project.id })}
            />
          )}
        </Notice>
      )}
      {calculation.advice
        .filter(({ code }) => code === 'materials-exceed-rate')
        .map((advice) => (
          <Notice
            key={advice.designId}
            tone="warning"
            title={getPergolaLabel(advice.designId)}
            message={describeAdvice(advice, language)}
          />
        ))}
      <StarterPricesNotice />
      <Panel isList>
        {project.designs.map((design) => (
          <RateRow
            key={design.id}
            designId={design.id}
            pergolaName={getPergolaLabel(design.id)}
            listRate={findRoofRate(design, EMPTY_ADJUSTMENTS, priceList)?.ratePerM2}
            adjustments={adjustments}
            onSave={onSave}
          />
        ))}
      </Panel>
    </Stack>
  );
}
