import { s } from '@pergola/api';
import { projectDetailFields } from '@pergola/api/routes/projects';
import type { DesignTemplate } from '@pergola/api/routes/templates';
import { DETAIL_KEYS } from '@pergola/domain/projects';
import { completeDesign, EMPTY_ADJUSTMENTS, type Catalog } from '@pergola/engine';
import { useEffect, useState, type ReactNode } from 'react';

import { Screen, useAppNavigation } from '../../navigation';
import { useServices } from '../../services';
import { Button, FormField, Panel, Row, useLayout, useSchemaForm, useTexts } from '../../ui';
import { CatalogGate } from '../catalog/catalog-gate';
import { useSync } from '../sync';
import { DETAIL_FIELD_PROPS, detailTexts } from './detail-fields';
import { TemplatePicker } from './templates/template-picker';
import { templateTexts } from './templates/texts';

const DETAILS_SCHEMA = s.object(projectDetailFields);
const EMPTY_DETAILS = { name: '', customerName: '', customerPhone: null, siteAddress: null };

function NewProjectForm({ catalog }: { catalog: Catalog }): ReactNode {
  const t = useTexts(detailTexts);
  const tTemplate = useTexts(templateTexts);
  const navigation = useAppNavigation();
  const { isPhone } = useLayout();
  const { createId } = useServices();
  const { createProject } = useSync();
  const form = useSchemaForm(DETAILS_SCHEMA, EMPTY_DETAILS);
  const [template, setTemplate] = useState<DesignTemplate | null>(null);
  const [projectId, setProjectId] = useState<string | null>(null);

  const submitForm = form.handleSubmit((details) => {
    if (projectId !== null) return;
    const design = completeDesign({ ...template?.design, id: createId() }, catalog);
    setProjectId(createProject({ ...details, designs: [design], adjustments: EMPTY_ADJUSTMENTS }));
  });
  // Navigating in an effect lets the screen drop its unsaved-changes guard first.
  useEffect(() => {
    if (projectId !== null) navigation.replace('ProjectEditor', { projectId });
  }, [navigation, projectId]);

  return (
    <Screen
      title={t('newProject')}
      hasUnsavedChanges={form.formState.isDirty && projectId === null}
      footer={
        <Row justify="flex-end">
          <Button
            label={t('createProject')}
            variant="primary"
            grow={isPhone}
            isBusy={projectId !== null}
            onPress={submitForm}
          />
        </Row>
      }
    >
      <Panel>
        {DETAIL_KEYS.map((key, index) => {
          const nextKey = DETAIL_KEYS[index + 1];
          return (
            <FormField
              key={key}
              control={form.control}
              name={key}
              label={t(key)}
              {...DETAIL_FIELD_PROPS[key]}
              isNullable={EMPTY_DETAILS[key] === null}
              autoFocus={index === 0}
              returnKeyType={nextKey ? 'next' : 'go'}
              submitBehavior="submit"
              blurOnSubmit={false}
              onSubmitEditing={() => (nextKey ? form.setFocus(nextKey) : submitForm())}
            />
          );
        })}
      </Panel>
      <Panel title={tTemplate('startFrom')}>
        <TemplatePicker catalog={catalog} value={template} onChange={setTemplate} />
      </Panel>
    </Screen>
  );
}

export function NewProjectScreen(): ReactNode {
  const t = useTexts(detailTexts);
  return (
    <CatalogGate title={t('newProject')}>{(catalog) => <NewProjectForm catalog={catalog} />}</CatalogGate>
  );
}
