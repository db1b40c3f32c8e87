import type { Assembly } from '@pergola/engine';
import { useAtomValue } from 'jotai';
import Box from 'lucide-react-native/icons/box';
import Grid from 'lucide-react-native/icons/columns-3';
import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChoiceGroup, EmptyState, IconButton, SPACING, useAtomSlice, useTexts } from '../../ui';
import { MeasuredView } from '../drawing/measured-view';
import { AssemblyPreview } from '../scene';
import { DesignPlan, type DesignPlanProps } from './design-plan';
import { useEditedDesign } from './edited-design';
import { useEditorArrangement } from './editor-layout';
import { editorTexts } from './texts';

type PictureKind = 'plan' | 'model';

interface PictureSwitchProps {
  value: PictureKind;
  isCompact: boolean;
  onChange: (kind: PictureKind) => void;
}

const PictureSwitch = memo(function PictureSwitch({
  value,
  isCompact,
  onChange,
}: PictureSwitchProps): ReactNode {
  const t = useTexts(editorTexts);
  const plan = { value: 'plan', label: t('plan'), icon: Grid } as const;
  const model = { value: 'model', label: t('model'), icon: Box } as const;
  const other = value === 'plan' ? model : plan;
  return (
    <View style={isCompact ? styles.compactSwitch : styles.switch}>
      {isCompact ? (
        <IconButton
          variant="secondary"
          icon={other.icon}
          label={`${t('view')}: ${other.label}`}
          onPress={() => onChange(other.value)}
        />
      ) : (
        <ChoiceGroup
          label={t('view')}
          isLabelHidden
          options={[plan, model]}
          value={value}
          onChange={onChange}
        />
      )}
    </View>
  );
});

function DesignModel(): ReactNode {
  return <AssemblyPreview assembly={useAtomValue(useEditedDesign().assemblyAtom)} />;
}

function hasEdges({ edges }: Assembly): boolean {
  return edges.length > 0;
}

/** The live plan or 3D view of the edited design. */
export function DesignPicture(planProps: DesignPlanProps): ReactNode {
  const t = useTexts(editorTexts);
  const { isCompact } = useEditorArrangement();
  const isBuilt = useAtomSlice(useEditedDesign().assemblyAtom, hasEdges);
  const [kind, setKind] = useState<PictureKind>('plan');
  if (!isBuilt) return <EmptyState icon={PencilRuler} title={t('noPicture')} />;
  return (
    <View style={[styles.fill, isCompact && styles.compact]}>
      <PictureSwitch value={kind} isCompact={isCompact} onChange={setKind} />
      {kind === 'plan' ? (
        <View style={[styles.fill, isCompact ? styles.compactPlan : styles.plan]}>
          <MeasuredView>{(size) => <DesignPlan {...planProps} size={size} />}</MeasuredView>
        </View>
      ) : (
        <View style={StyleSheet.absoluteFill}>
          <DesignModel />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  compact: { flexDirection: 'row-reverse' },
  plan: { marginHorizontal: SPACING.xxl, marginTop: SPACING.xs, marginBottom: SPACING.lg },
  compactPlan: { marginStart: SPACING.lg, marginEnd: SPACING.sm, marginVertical: SPACING.sm },
  switch: {
    zIndex: 1,
    width: 240,
    alignSelf: 'flex-end',
    marginTop: SPACING.md,
    marginHorizontal: SPACING.lg,
  },
  compactSwitch: { zIndex: 1, alignSelf: 'flex-start', marginTop: SPACING.sm, marginEnd: SPACING.sm },
});
