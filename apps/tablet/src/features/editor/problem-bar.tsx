import { describeProblem } from '@pergola/domain/descriptions';
import { applyFix, type DesignProblem } from '@pergola/engine';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { useAppNavigation } from '../../navigation';
import {
  Button,
  createStyles,
  Dialog,
  Icon,
  Notice,
  Row,
  SPACING,
  Stack,
  Text,
  useLanguage,
  useTexts,
} from '../../ui';
import { useEditedDesign } from './edited-design';
import { FixButtons } from './fix-buttons';
import { editorTexts } from './texts';

interface ProblemBarProps {
  projectId: string;
  problems: DesignProblem[];
  selectedDesignId: string;
  getDesignName: (designId: string) => string;
  onSelectDesign: (designId: string) => void;
}

/** The project's first problem with its fixes, starting with the pergola on screen. The rest open in a dialog. */
export function ProblemBar({
  projectId,
  problems,
  selectedDesignId,
  getDesignName,
  onSelectDesign,
}: ProblemBarProps): ReactNode {
  const t = useTexts(editorTexts);
  const styles = useStyles();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const { editDesign } = useEditedDesign();
  const [isListOpen, setIsListOpen] = useState(false);
  const firstProblem = problems.find(({ designId }) => designId === selectedDesignId) ?? problems[0];
  if (firstProblem === undefined) return null;

  function getMessage(problem: DesignProblem): string {
    const message = describeProblem(problem, language);
    const { designId } = problem;
    return designId === null || designId === selectedDesignId
      ? message
      : `${getDesignName(designId)}: ${message}`;
  }

  function openBoq(): void {
    setIsListOpen(false);
    navigation.navigate('Boq', { projectId });
  }

  function renderActions({ designId, fixes }: DesignProblem): ReactNode {
    if (designId === null) return <Button label={t('openBoq')} onPress={openBoq} />;
    if (designId !== selectedDesignId)
      return <Button label={t('showPergola')} onPress={() => onSelectDesign(designId)} />;
    return <FixButtons fixes={fixes} onFix={(fix) => editDesign((design) => applyFix(design, fix))} />;
  }

  return (
    <Stack gap="xs" style={styles.bar} testID="problem-bar">
      <Row role="alert" gap="sm" align="flex-start">
        <Icon source={CircleAlert} color="danger" />
        <Text variant="label" grow>
          {getMessage(firstProblem)}
        </Text>
      </Row>
      <ScrollView horizontal keyboardShouldPersistTaps="handled" contentContainerStyle={styles.actions}>
        {renderActions(firstProblem)}
        {problems.length > 1 && (
          <Button
            variant="plain"
            label={t('allProblems', { problemCount: problems.length })}
            onPress={() => setIsListOpen(true)}
          />
        )}
      </ScrollView>
      {isListOpen && (
        <Dialog title={t('problems')} onClose={() => setIsListOpen(false)}>
          {problems.map((problem, index) => (
            <Notice key={index} tone="danger" message={getMessage(problem)}>
              {renderActions(problem)}
            </Notice>
          ))}
        </Dialog>
      )}
    </Stack>
  );
}

const useStyles = createStyles((colors) => ({
  actions: { gap: SPACING.sm },
  bar: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm, backgroundColor: colors.dangerSoft },
}));
