import type { DesignTemplate } from '@pergola/api/routes/templates';
import { completeDesign, type Catalog, type Design } from '@pergola/engine';
import { commonTexts, formatSize, isolateText, mountTerms, roofTypeTerms } from '@pergola/locale';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';

import {
  ActionMenu,
  Checkable,
  ConfirmDialog,
  createStyles,
  PRESSED_OPACITY,
  RADIUS,
  Row,
  SPACING,
  Stack,
  Text,
  useTexts,
} from '../../../ui';
import { useOfflineReason } from '../../requests/offline-reason';
import { usePermission } from '../../session';
import { LinePicture } from '../design-controls/line-picture';
import { ROOF_PICTURES } from '../design-controls/pictures';
import { useDeleteTemplate, useTemplates } from './template-queries';
import { templateTexts } from './texts';

interface TemplateOptionProps {
  name: string;
  design: Design;
  isSelected: boolean;
  onSelect: () => void;
}

function TemplateOption({ name, design, isSelected, onSelect }: TemplateOptionProps): ReactNode {
  const styles = useStyles();
  const tRoofType = useTexts(roofTypeTerms);
  const tMount = useTexts(mountTerms);
  return (
    <Checkable
      role="radio"
      isChecked={isSelected}
      onPress={onSelect}
      style={({ pressed }) => [styles.option, isSelected && styles.selected, pressed && styles.pressed]}
    >
      <LinePicture {...ROOF_PICTURES[design.roofType]} />
      <Stack gap="none" grow>
        <Text variant="strong">{name}</Text>
        <Text variant="caption" color="textMuted">
          {[
            formatSize(design.widthMm, design.depthMm),
            tRoofType(design.roofType),
            tMount(design.mount),
          ].join(' · ')}
        </Text>
      </Stack>
    </Checkable>
  );
}

function TemplateMenu({
  template,
  onDeleted,
}: {
  template: DesignTemplate;
  onDeleted: () => void;
}): ReactNode {
  const t = useTexts(templateTexts);
  const tCommon = useTexts(commonTexts);
  const canDelete = usePermission('design.delete');
  const offlineReason = useOfflineReason();
  const deleteTemplate = useDeleteTemplate(onDeleted);
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteAction = {
    label: tCommon('delete'),
    icon: Trash,
    isDestructive: true,
    disabledReason: offlineReason,
    onPress: () => setIsConfirming(true),
  };
  return (
    <>
      <ActionMenu title={template.name} actions={[canDelete && deleteAction]} />
      {isConfirming && (
        <ConfirmDialog
          title={t('deleteTitle')}
          message={t('deleteMessage', { name: isolateText(template.name) })}
          confirmLabel={tCommon('delete')}
          isDestructive
          isBusy={deleteTemplate.isPending}
          error={deleteTemplate.error}
          onConfirm={() => deleteTemplate.mutate(template.id)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

interface TemplatePickerProps {
  catalog: Catalog;
  /** Null for the standard pergola. */
  value: DesignTemplate | null;
  onChange: (template: DesignTemplate | null) => void;
}

export function TemplatePicker({ catalog, value, onChange }: TemplatePickerProps): ReactNode {
  const t = useTexts(templateTexts);
  const { data: templates, isError } = useTemplates();
  const isUnavailable = templates === undefined && isError;
  return (
    <Stack role="radiogroup" aria-label={t('startFrom')} gap="sm">
      <TemplateOption
        name={t('standard')}
        design={completeDesign({}, catalog)}
        isSelected={value === null}
        onSelect={() => onChange(null)}
      />
      {templates?.map((template) => (
        <Row key={template.id} gap="xs">
          <TemplateOption
            name={template.name}
            design={template.design}
            isSelected={template.id === value?.id}
            onSelect={() => onChange(template)}
          />
          <TemplateMenu template={template} onDeleted={() => template.id === value?.id && onChange(null)} />
        </Row>
      ))}
      {(isUnavailable || templates?.length === 0) && (
        <Text variant="caption" color="textMuted">
          {t(isUnavailable ? 'notLoaded' : 'noTemplates')}
        </Text>
      )}
    </Stack>
  );
}

const useStyles = createStyles((colors) => ({
  option: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: RADIUS.control,
  },
  selected: { backgroundColor: colors.accentSoft, borderColor: colors.accent },
  pressed: { opacity: PRESSED_OPACITY },
}));
