import { DETAIL_KEYS, type DetailKey, type ProjectContent } from '@pergola/domain/projects';
import { isolateLtr, isolateText } from '@pergola/locale';
import { memo, useState, type ReactNode } from 'react';

import type { ProjectState } from '../../sync/sync-view';
import { TextField, useTexts, ValueRow } from '../../ui';
import { usePermission } from '../session';
import { useProjectValue } from '../sync';
import { CollapsibleSection, ControlSection } from './design-controls/control-section';
import { DETAIL_FIELD_PROPS, detailTexts } from './detail-fields';
import { useEditProject } from './history/use-project-edits';
import { editorTexts } from './texts';

function selectDetails({ project }: ProjectState): Pick<ProjectContent, DetailKey> | undefined {
  if (project === undefined) return undefined;
  const { name, customerName, customerPhone, siteAddress } = project;
  return { name, customerName, customerPhone, siteAddress };
}

export const CustomerSection = memo(function CustomerSection({
  projectId,
}: {
  projectId: string;
}): ReactNode {
  const t = useTexts(editorTexts);
  const tDetail = useTexts(detailTexts);
  const canEdit = usePermission('project.edit');
  const details = useProjectValue(projectId, selectDetails);
  const editProject = useEditProject(projectId);
  // A blank name cannot be saved, so it stays in the field only.
  const [blankName, setBlankName] = useState<string | null>(null);
  if (details === undefined) return null;

  const customerRows = [
    { label: tDetail('customerName'), value: details.customerName && isolateText(details.customerName) },
    { label: tDetail('customerPhone'), value: details.customerPhone && isolateLtr(details.customerPhone) },
    { label: tDetail('siteAddress'), value: details.siteAddress && isolateText(details.siteAddress) },
  ];

  function changeDetail(key: DetailKey, text: string): void {
    if (key === 'name') {
      const isBlank = text.trim() === '';
      setBlankName(isBlank ? text : null);
      if (isBlank) return;
    }
    const isNullable = key === 'customerPhone' || key === 'siteAddress';
    editProject({ [key]: isNullable && text === '' ? null : text }, key);
  }

  if (!canEdit) {
    return (
      <ControlSection title={t('customer')}>
        {customerRows.map(({ label, value }) => (
          <ValueRow key={label} label={label} value={value || '—'} />
        ))}
      </ControlSection>
    );
  }
  return (
    <CollapsibleSection
      title={t('customer')}
      summary={customerRows
        .map(({ value }) => value)
        .filter(Boolean)
        .join(' · ')}
    >
      {DETAIL_KEYS.map((key) => {
        const isBlankName = key === 'name' && blankName !== null;
        return (
          <TextField
            key={key}
            {...DETAIL_FIELD_PROPS[key]}
            label={tDetail(key)}
            value={isBlankName ? blankName : (details[key] ?? '')}
            error={isBlankName ? tDetail('nameRequired') : undefined}
            onChangeText={(text) => changeDetail(key, text)}
          />
        );
      })}
    </CollapsibleSection>
  );
});
