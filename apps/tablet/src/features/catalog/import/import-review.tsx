import type { ImportPreview } from '@pergola/domain/catalog';
import type { ImportAnswers, PlannedRow, RowAnswers } from '@pergola/domain/catalog-import';
import { isolateLtr } from '@pergola/locale';
import { useState, type ReactNode } from 'react';

import { Row, Stack, useLayout, useTexts } from '../../../ui';
import { SidePane } from '../side-pane';
import { AnswersDialog } from './answers-dialog';
import { PreviewList } from './preview-list';
import { importTexts } from './texts';

interface ImportReviewProps {
  preview: ImportPreview;
  rows: PlannedRow[];
  optionFields: ReactNode;
  answers: ImportAnswers;
  onChangeAnswers: (answers: ImportAnswers) => void;
}

export function ImportReview({
  preview,
  rows,
  optionFields,
  answers,
  onChangeAnswers,
}: ImportReviewProps): ReactNode {
  const t = useTexts(importTexts);
  const { isWide } = useLayout();
  const [target, setTarget] = useState<PlannedRow | 'all' | null>(null);

  function setRowAnswers(code: string, rowAnswers: RowAnswers): void {
    onChangeAnswers({ ...answers, byCode: new Map(answers.byCode).set(code, rowAnswers) });
  }

  return (
    <Row gap="none" align="stretch" grow>
      <Stack grow>
        <PreviewList preview={preview} rows={rows} onFillIn={setTarget}>
          {!isWide && optionFields}
        </PreviewList>
      </Stack>
      {isWide && <SidePane>{optionFields}</SidePane>}
      {target === 'all' && (
        <AnswersDialog
          title={t('fillInAll')}
          rows={rows}
          isForAllRows
          answers={answers.forAllRows}
          onSubmit={(forAllRows) => onChangeAnswers({ ...answers, forAllRows })}
          onClose={() => setTarget(null)}
        />
      )}
      {target !== null && target !== 'all' && (
        <AnswersDialog
          title={isolateLtr(target.item.code)}
          rows={[target]}
          isForAllRows={false}
          answers={{ ...answers.forAllRows, ...answers.byCode.get(target.item.code) }}
          onSubmit={(rowAnswers) => setRowAnswers(target.item.code, rowAnswers)}
          onClose={() => setTarget(null)}
        />
      )}
    </Row>
  );
}
