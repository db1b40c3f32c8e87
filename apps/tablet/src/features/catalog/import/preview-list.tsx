import type { ImportPreview, ImportProblem } from '@pergola/domain/catalog';
import { describeImportProblem, type PlannedRow } from '@pergola/domain/catalog-import';
import { formatDecimal } from '@pergola/locale';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactNode } from 'react';

import {
  Button,
  ChoiceGroup,
  createOptions,
  createStyles,
  Divider,
  Notice,
  Row,
  Stack,
  Text,
  useLanguage,
} from '../../../ui';
import { PlannedRowView } from './planned-row-view';
import { importTexts } from './texts';

const GROUPS = ['unreadable', 'incomplete', 'changed', 'new', 'unchanged'] as const;
type Group = (typeof GROUPS)[number];
type Entry = PlannedRow | ImportProblem;

interface PreviewListProps {
  preview: ImportPreview;
  rows: PlannedRow[];
  /** Shown above the rows, and scrolled with them. */
  children: ReactNode;
  onFillIn: (target: PlannedRow | 'all') => void;
}

export function PreviewList({ preview, rows, children, onFillIn }: PreviewListProps): ReactNode {
  const language = useLanguage();
  const t = importTexts[language];
  const styles = useStyles();
  const { problems, unreadableRowCount } = preview;
  const entriesByGroup = useMemo(() => {
    const rowProblems = problems.filter(({ rowNumber }) => rowNumber !== null);
    const entries: Record<Group, Entry[]> = {
      unreadable: rowProblems,
      incomplete: [],
      changed: [],
      new: [],
      unchanged: [],
    };
    for (const row of rows) entries[row.status].push(row);
    return entries;
  }, [problems, rows]);

  const groups = GROUPS.filter((candidate) => entriesByGroup[candidate].length > 0);
  const [selectedGroup, setSelectedGroup] = useState<Group>();
  const group = groups.find((candidate) => candidate === selectedGroup) ?? groups[0] ?? 'new';
  const countRows = (counted: Group): number =>
    counted === 'unreadable' ? unreadableRowCount : entriesByGroup[counted].length;
  const unlistedRowCount = countRows(group) - entriesByGroup[group].length;
  // The list of incomplete rows already says what that problem says.
  const fileProblems = problems.filter(
    ({ rowNumber, code }) => rowNumber === null && code !== 'incomplete-rows',
  );

  const header = (
    <Stack padding="md">
      {fileProblems.map((problem, index) => (
        <Notice key={index} tone="warning" message={describeImportProblem(problem, language)} />
      ))}
      {children}
      {groups.length > 0 && (
        <ChoiceGroup
          label={t('show')}
          isLabelHidden
          appearance="chips"
          options={createOptions(groups, (option) => `${t(option)} (${formatDecimal(countRows(option))})`)}
          value={group}
          onChange={setSelectedGroup}
        />
      )}
      {group === 'incomplete' && countRows(group) > 1 && (
        <Row>
          <Button label={t('fillInAll')} onPress={() => onFillIn('all')} />
        </Row>
      )}
    </Stack>
  );
  return (
    <FlashList
      data={entriesByGroup[group]}
      keyExtractor={({ rowNumber }) => String(rowNumber)}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      ItemSeparatorComponent={Divider}
      renderItem={({ item: entry }) => (
        <Stack padding={'status' in entry ? 'none' : 'md'} style={styles.entry}>
          {'status' in entry ? (
            <PlannedRowView row={entry} onFillIn={() => onFillIn(entry)} />
          ) : (
            <Text>{describeImportProblem(entry, language)}</Text>
          )}
        </Stack>
      )}
      ListFooterComponent={
        <Stack padding="md">
          {unlistedRowCount > 0 && (
            <Text color="textMuted">{t('moreRows', { count: unlistedRowCount })}</Text>
          )}
        </Stack>
      }
    />
  );
}

const useStyles = createStyles((colors) => ({ entry: { backgroundColor: colors.surface } }));
