import type { ReactNode } from 'react';

import { ChoiceGroup, Divider, Stack, TextField, useTexts, type ChoiceOption } from '../../ui';
import { usePermission } from '../session';
import { useEditedDesign } from './edited-design';
import { editorTexts } from './texts';

interface PergolaTabsProps {
  options: ChoiceOption<string>[];
  selectedDesignId: string;
  designName: string;
  onSelect: (designId: string) => void;
}

/** Switches between a project's pergolas, and names the selected one. */
export function PergolaTabs({
  options,
  selectedDesignId,
  designName,
  onSelect,
}: PergolaTabsProps): ReactNode {
  const t = useTexts(editorTexts);
  const canEdit = usePermission('design.edit');
  const { editDesign } = useEditedDesign();
  return (
    <>
      <Stack gap="sm" padding="lg">
        <ChoiceGroup
          appearance="chips"
          label={t('pergolas')}
          isLabelHidden
          options={options}
          value={selectedDesignId}
          onChange={onSelect}
        />
        {canEdit && (
          <TextField
            isInline
            label={t('pergolaName')}
            placeholder={t('pergolaNameExample')}
            maxLength={60}
            value={designName}
            onChangeText={(name) => editDesign({ name }, 'name')}
          />
        )}
      </Stack>
      <Divider />
    </>
  );
}
