import type { Project } from '@pergola/domain/projects';
import { formatSize, isolateText, roofTypeTerms, type Language } from '@pergola/locale';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { memo, type ReactNode } from 'react';
import { Pressable } from 'react-native';

import { useAppNavigation } from '../../navigation';
import type { ProjectState } from '../../sync/sync-view';
import { createStyles, Icon, Row, SPACING, Stack, Text, useLanguage, useLayout, useTexts } from '../../ui';
import { useFormatters } from '../session';
import { useProjectValue } from '../sync';
import { projectListTexts } from './project-list-texts';
import { ProjectMenu } from './project-menu';
import { ProjectStatusBadge } from './project-status-badge';
import { ProjectThumbnail } from './project-thumbnail';

const STATUS_COLUMN_WIDTH = 130;

function summarizeDesigns({ designs }: Project, language: Language): string {
  const [design] = designs;
  if (design === undefined) return '';
  if (designs.length > 1) return projectListTexts[language]('pergolaCount', { count: designs.length });
  const roof = roofTypeTerms[language](design.roofType);
  return design.widthMm > 0 && design.depthMm > 0
    ? `${formatSize(design.widthMm, design.depthMm)} · ${roof}`
    : roof;
}

function Caption({ text }: { text: string | null }): ReactNode {
  return text ? (
    <Text variant="caption" color="textMuted" numberOfLines={1}>
      {isolateText(text)}
    </Text>
  ) : null;
}

function selectSyncState({ isUnsent, failure }: ProjectState): 'sent' | 'unsent' | 'failed' {
  if (!isUnsent) return 'sent';
  return failure === null ? 'unsent' : 'failed';
}

/** The time of the last update, or the pending mark while that update is only on this device. */
function LastUpdate({ project }: { project: Project }): ReactNode {
  const t = useTexts(projectListTexts);
  const { isPhone } = useLayout();
  const { formatDate, formatDateTime } = useFormatters();
  const syncState = useProjectValue(project.id, selectSyncState);
  if (syncState === 'sent')
    return <Caption text={(isPhone ? formatDate : formatDateTime)(project.updatedAt)} />;
  const color = syncState === 'unsent' ? 'warning' : 'danger';
  return (
    <Row gap="xs">
      <Icon source={syncState === 'unsent' ? CloudUpload : CircleAlert} color={color} size={16} />
      <Text variant="caption" color={color}>
        {t(syncState)}
      </Text>
    </Row>
  );
}

export const ProjectRow = memo(function ProjectRow({ project }: { project: Project }): ReactNode {
  const styles = useStyles();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const { isPhone } = useLayout();
  return (
    <Row gap="none" testID="project-row" style={[styles.row, !isPhone && styles.wideRow]}>
      <Pressable
        role="button"
        onPress={() => navigation.navigate('ProjectEditor', { projectId: project.id })}
        style={({ pressed }) => [styles.cells, !isPhone && styles.wideCells, pressed && styles.pressed]}
      >
        <ProjectThumbnail design={project.designs[0]} />
        <Stack gap="none" grow>
          <Text variant="strong" numberOfLines={2}>
            {isolateText(project.name)}
          </Text>
          <Caption text={isPhone ? project.customerName : summarizeDesigns(project, language)} />
        </Stack>
        {!isPhone && (
          <Stack gap="none" grow>
            <Text numberOfLines={1}>{isolateText(project.customerName)}</Text>
            <Caption text={project.siteAddress} />
          </Stack>
        )}
        <Stack gap="xs" align="flex-end" style={!isPhone && styles.statusColumn}>
          <ProjectStatusBadge status={project.status} />
          <LastUpdate project={project} />
        </Stack>
      </Pressable>
      {/* The key closes an open menu when the list recycles this row for another project. */}
      <ProjectMenu key={project.id} project={project} />
    </Row>
  );
});

const useStyles = createStyles((colors) => ({
  row: { backgroundColor: colors.surface, borderBottomWidth: 1, borderBottomColor: colors.rule },
  wideRow: { paddingEnd: SPACING.md },
  cells: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    paddingEnd: SPACING.sm,
  },
  wideCells: { gap: SPACING.lg, paddingStart: SPACING.xl },
  statusColumn: { minWidth: STATUS_COLUMN_WIDTH },
  pressed: { backgroundColor: colors.surfaceSunken },
}));
