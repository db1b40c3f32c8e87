import { deepEqual } from 'fast-equals';
import { memo, type ReactNode } from 'react';

import { ChoiceGroup, Divider, Stack, TextField, useTexts, type ChoiceOption } from '../../ui';
import { usePermission } from '../session';
import { editorTexts } from './texts';

interface PergolaTabsProps {
  options: ChoiceOption<string>[];
  selectedDesignId: string;
  designName: string;
  onSelect: (designId: string) => void;
  onRename: (name: string) => void;
}

/** Switches between a project's pergolas, and names the selected one. */
export const PergolaTabs = memo(function PergolaTabs({
  options,
  selectedDesignId,
  designName,
  onSelect,
  onRename,
}: PergolaTabsProps): ReactNode {
  const t = useTexts(editorTexts);
  const canEdit = usePermission('design.edit');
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
            onChangeText={onRename}
          />
        )}
      </Stack>
      <Divider />
    </>
  );
}, deepEqual);
