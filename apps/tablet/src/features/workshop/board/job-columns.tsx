import { projectStatusTexts } from '@pergola/domain/projects';
import { JOB_STAGES, type Job, type JobStage } from '@pergola/domain/workshop';
import { useState, type ReactNode } from 'react';

import { Badge, ChoiceGroup, Panel, Row, Stack, Text, useLayout, useTexts } from '../../../ui';
import { DatesDialog } from '../dates-dialog';
import { JobRow } from './job-row';
import { boardTexts } from './texts';

/** `jobs` are in order of due date. A phone shows one column at a time. */
export function JobColumns({ jobs }: { jobs: Job[] }): ReactNode {
  const t = useTexts(boardTexts);
  const tStatus = useTexts(projectStatusTexts);
  const { isPhone } = useLayout();
  const hasProduction = jobs.some((job) => job.stage === 'in_production');
  const [phoneStage, setPhoneStage] = useState<JobStage>(hasProduction ? 'in_production' : 'approved');
  const [editedJob, setEditedJob] = useState<Job | null>(null);

  function listStageJobs(stage: JobStage): Job[] {
    const stageJobs = jobs.filter((job) => job.stage === stage);
    return stage === 'done' ? stageJobs.reverse() : stageJobs;
  }

  function renderColumn(stage: JobStage): ReactNode {
    const stageJobs = listStageJobs(stage);
    return (
      <Stack key={stage} grow role="group" aria-label={tStatus(stage)}>
        <Panel
          title={isPhone ? undefined : tStatus(stage)}
          action={<Badge label={String(stageJobs.length)} />}
          isList
        >
          {stageJobs.map((job) => (
            <JobRow key={job.projectId} job={job} onEditDates={() => setEditedJob(job)} />
          ))}
          {stageJobs.length === 0 && (
            <Stack padding="lg">
              <Text color="textMuted">{t(`${stage}-empty`)}</Text>
            </Stack>
          )}
        </Panel>
      </Stack>
    );
  }

  return (
    <>
      {isPhone && (
        <ChoiceGroup
          label={t('stage')}
          isLabelHidden
          options={JOB_STAGES.map((value) => ({
            value,
            label: `${tStatus(value)} (${listStageJobs(value).length})`,
          }))}
          value={phoneStage}
          onChange={setPhoneStage}
        />
      )}
      <Row align="flex-start" gap="lg">
        {(isPhone ? [phoneStage] : JOB_STAGES).map(renderColumn)}
      </Row>
      {editedJob && <DatesDialog job={editedJob} onClose={() => setEditedJob(null)} />}
    </>
  );
}
