import { joinDetails } from '@pergola/documents/details';
import { productionTexts } from '@pergola/documents/saw-list';
import type { Job } from '@pergola/domain/workshop';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useAppNavigation } from '../../../navigation';
import {
  Badge,
  createStyles,
  IconButton,
  INSET_FOCUS_RING,
  Row,
  SPACING,
  Stack,
  Text,
  TOUCH_TARGET,
  useLanguage,
  useTexts,
} from '../../../ui';
import { usePermission } from '../../session';
import { describeDates } from '../describe-dates';
import { ProgressBar } from '../progress-bar';
import { boardTexts } from './texts';

function WorkOrderProgress({ workOrder }: { workOrder: NonNullable<Job['workOrder']> }): ReactNode {
  const t = useTexts(boardTexts);
  const tProduction = useTexts(productionTexts);
  const { number, status, cutPieceCount, pieceCount } = workOrder;
  const progress = t('piecesCut', { cutPieceCount, pieceCount });
  return (
    <Stack gap="xs">
      <Row gap="xs" justify="space-between" wrap>
        <Text variant="label">{tProduction('workOrder', { number })}</Text>
        {status === 'in_production' && (
          <Text variant="caption" color="textMuted">
            {progress}
          </Text>
        )}
      </Row>
      {status === 'in_production' && <ProgressBar label={progress} value={cutPieceCount} max={pieceCount} />}
    </Stack>
  );
}

export function JobRow({ job, onEditDates }: { job: Job; onEditDates: () => void }): ReactNode {
  const t = useTexts(boardTexts);
  const styles = useStyles();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const canRelease = usePermission('manufacturing.release');
  const canEditDates = usePermission('manufacturing.edit') || canRelease;
  const { projectId, workOrder } = job;

  function openJob(): void {
    if (workOrder !== null) navigation.navigate('WorkOrder', { workOrderId: workOrder.id });
    else navigation.navigate(canRelease ? 'Release' : 'CutList', { projectId });
  }

  return (
    <View>
      <Pressable
        role="button"
        onPress={openJob}
        style={({ pressed }) => [INSET_FOCUS_RING, pressed && styles.pressed]}
      >
        <Stack gap="sm" padding="lg">
          <Stack gap="none" style={styles.names}>
            <Text variant="heading">{job.projectName}</Text>
            <Text color="textMuted">{job.customerName}</Text>
          </Stack>
          <Text variant="label" color={job.isOverdue ? 'danger' : 'textMuted'}>
            {joinDetails(describeDates(job, language))}
          </Text>
          {(job.isOverdue || workOrder?.needsReissue) && (
            <Row gap="sm" wrap>
              {job.isOverdue && <Badge tone="danger" label={t('overdue')} />}
              {workOrder?.needsReissue && <Badge tone="warning" label={t('changeOrder')} />}
            </Row>
          )}
          {workOrder !== null && <WorkOrderProgress workOrder={workOrder} />}
          {workOrder === null && canRelease && (
            <Text variant="strong" color="accent">
              {t('release')}
            </Text>
          )}
        </Stack>
      </Pressable>
      {canEditDates && (
        <View style={styles.datesButton}>
          <IconButton
            icon={CalendarDays}
            label={t('editDates', { name: job.projectName })}
            onPress={onEditDates}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  pressed: { backgroundColor: colors.surfaceSunken },
  names: { paddingEnd: TOUCH_TARGET },
  datesButton: { position: 'absolute', top: SPACING.sm, end: SPACING.sm },
}));
