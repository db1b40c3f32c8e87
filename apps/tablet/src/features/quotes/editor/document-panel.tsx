import type { Project } from '@pergola/domain/projects';
import {
  QUOTE_LAYOUTS,
  QUOTE_TEXT_LIMITS,
  quoteFieldTexts,
  type QuoteSettings,
} from '@pergola/domain/quotes';
import { LANGUAGES } from '@pergola/locale';
import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';

import { createOptions, FormChoiceGroup, FormField, Panel, Row, useTexts } from '../../../ui';
import { quoteEditorTexts } from './editor-texts';
import { PictureField } from './picture-field';

interface DocumentPanelProps {
  form: UseFormReturn<QuoteSettings>;
  project: Project;
}

export function DocumentPanel({ form, project }: DocumentPanelProps): ReactNode {
  const t = useTexts(quoteEditorTexts);
  const tField = useTexts(quoteFieldTexts);
  const { control, setValue } = form;
  const snapshotId = useWatch({ control, name: 'snapshotId' });
  return (
    <Panel title={t('document')}>
      <Row align="flex-start">
        <FormChoiceGroup
          control={control}
          name="language"
          label={tField('language')}
          options={createOptions(LANGUAGES, tField)}
          grow
        />
        <FormField control={control} name="validDays" kind="integer" label={tField('validDays')} grow />
      </Row>
      <FormChoiceGroup
        control={control}
        name="layout"
        label={tField('layout')}
        options={createOptions(QUOTE_LAYOUTS, tField)}
      />
      <PictureField
        project={project}
        value={snapshotId}
        onChange={(value) => setValue('snapshotId', value)}
      />
      <FormField
        control={control}
        name="notes"
        label={tField('notes')}
        maxLength={QUOTE_TEXT_LIMITS.paragraph}
        multiline
      />
    </Panel>
  );
}
