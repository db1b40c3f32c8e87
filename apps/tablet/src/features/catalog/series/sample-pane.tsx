import { describeAdvice, describeProblem } from '@pergola/domain/descriptions';
import { ROOF_TYPES, type Calculation } from '@pergola/engine';
import { roofTypeTerms } from '@pergola/locale';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChoiceGroup, createOptions, LengthField, Notice, Row, Stack, useLanguage } from '../../../ui';
import { MeasuredView } from '../../drawing/measured-view';
import { PlanView } from '../../drawing/plan-view';
import { SampleParts } from './sample-parts';
import { seriesTexts } from './texts';
import type { SampleChoices } from './use-sample';

interface SamplePaneProps {
  choices: SampleChoices;
  onChange: (choices: SampleChoices) => void;
  saved: Calculation | null;
  edited: Calculation | null;
}

function SampleNotices({ calculation }: { calculation: Calculation }): ReactNode {
  const language = useLanguage();
  // Permits depend on the site, not on the series.
  const seriesAdvice = calculation.advice.filter(({ code }) => !code.startsWith('permit-'));
  return (
    <>
      {calculation.problems.map((problem, index) => (
        <Notice key={index} tone="danger" message={describeProblem(problem, language)} />
      ))}
      {seriesAdvice.map((advice) => (
        <Notice key={advice.code} tone="warning" message={describeAdvice(advice, language)} />
      ))}
    </>
  );
}

export function SamplePane({ choices, onChange, saved, edited }: SamplePaneProps): ReactNode {
  const language = useLanguage();
  const t = seriesTexts[language];
  const assembly = edited?.assemblies[0];
  return (
    <Stack>
      <ChoiceGroup
        label={t('roof')}
        isLabelHidden
        options={createOptions(ROOF_TYPES, roofTypeTerms[language])}
        value={choices.roofType}
        onChange={(roofType) => onChange({ ...choices, roofType })}
      />
      <Row align="flex-start">
        <LengthField
          label={t('width')}
          value={choices.widthMm}
          onChange={(widthMm) => onChange({ ...choices, widthMm })}
          grow
        />
        <LengthField
          label={t('depth')}
          value={choices.depthMm}
          onChange={(depthMm) => onChange({ ...choices, depthMm })}
          grow
        />
      </Row>
      {assembly !== undefined && assembly.edges.length > 0 && (
        <View style={styles.drawing}>
          <MeasuredView>{(size) => <PlanView assembly={assembly} size={size} />}</MeasuredView>
        </View>
      )}
      {saved === null || edited === null ? (
        <Notice message={t('invalidDraft')} />
      ) : (
        <>
          <SampleNotices calculation={edited} />
          <SampleParts saved={saved} edited={edited} />
        </>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ drawing: { height: 200 } });
