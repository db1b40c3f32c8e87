import { describeAdvice } from '@pergola/domain/descriptions';
import { applyFix, type Advice, type Assembly, type Fix } from '@pergola/engine';
import { formatDecimal, unitTerms } from '@pergola/locale';
import { useAtomValue } from 'jotai';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { Pressable } from 'react-native';

import {
  Badge,
  createStyles,
  Deferred,
  Dialog,
  Notice,
  SPACING,
  Stack,
  Text,
  TOUCH_TARGET,
  useLanguage,
  useTexts,
} from '../../ui';
import { useEditedDesign } from './edited-design';
import { FixButtons } from './fix-buttons';
import { editorTexts } from './texts';

interface AdviceSummaryProps {
  assembly: Assembly;
  advice: Advice[];
  onFix: (fix: Fix) => void;
}

function AdviceSummary({ assembly, advice, onFix }: AdviceSummaryProps): ReactNode {
  const t = useTexts(editorTexts);
  const tUnit = useTexts(unitTerms);
  const styles = useStyles();
  const language = useLanguage();
  const [isListOpen, setIsListOpen] = useState(false);
  const [firstAdvice] = advice;
  const figures = [
    `${formatDecimal(assembly.areaM2, 2)} ${tUnit('m2')}`,
    `${formatDecimal(assembly.weightKg, 0)} ${tUnit('kg')}`,
    assembly.openPct !== null && `${formatDecimal(assembly.openPct, 1)}% ${t('openShare')}`,
  ];

  function chooseFix(fix: Fix): void {
    setIsListOpen(false);
    onFix(fix);
  }

  return (
    <>
      <Pressable
        role="button"
        disabled={firstAdvice === undefined}
        onPress={() => setIsListOpen(true)}
        style={({ pressed }) => [styles.bar, pressed && styles.pressed]}
      >
        <Stack gap="none" grow>
          <Text variant="label">{figures.filter(Boolean).join(' · ')}</Text>
          {firstAdvice && (
            <Text variant="caption" color="textMuted" numberOfLines={1}>
              {describeAdvice(firstAdvice, language)}
            </Text>
          )}
        </Stack>
        {firstAdvice && (
          <Badge tone="warning" icon={TriangleAlert} label={`${t('advice')} · ${advice.length}`} />
        )}
      </Pressable>
      {isListOpen && (
        <Dialog title={t('advice')} onClose={() => setIsListOpen(false)}>
          {advice.map((entry, index) => (
            <Notice key={index} tone="warning" message={describeAdvice(entry, language)}>
              {entry.fixes.length > 0 && <FixButtons fixes={entry.fixes} onFix={chooseFix} />}
            </Notice>
          ))}
          <Text variant="caption" color="textMuted">
            {t('adviceNote')}
          </Text>
        </Dialog>
      )}
    </>
  );
}

/** The edited design's area, weight and first piece of advice. Its height is constant, so the picture stays still. */
export function AdviceBar(): ReactNode {
  const { assemblyAtom, adviceAtom, editDesign } = useEditedDesign();
  const assembly = useAtomValue(assemblyAtom);
  const advice = useAtomValue(adviceAtom);
  return (
    <Deferred>
      <AdviceSummary
        assembly={assembly}
        advice={advice}
        onFix={(fix) => editDesign((design) => applyFix(design, fix))}
      />
    </Deferred>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    minHeight: TOUCH_TARGET + SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderTopWidth: 1,
    borderTopColor: colors.rule,
  },
  pressed: { backgroundColor: colors.surfaceSunken },
}));
