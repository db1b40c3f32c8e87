import { expect, test } from 'vitest';

import { EMPTY_HISTORY, recordStep, redoStep, undoStep, type UndoHistory } from './undo-history';

function createStep(beforeMm: number, afterMm: number, timeMs: number, mergeKey?: string) {
  return { before: { widthMm: beforeMm }, after: { widthMm: afterMm }, timeMs, mergeKey };
}

function createHistory(...steps: ReturnType<typeof createStep>[]) {
  return steps.reduce<UndoHistory<{ widthMm: number }>>(recordStep, EMPTY_HISTORY);
}

test('keystrokes in one field merge into one step', () => {
  const history = createHistory(createStep(4000, 5, 0, 'width'), createStep(5, 50, 200, 'width'));

  expect(history.undoSteps).toEqual([createStep(4000, 50, 200, 'width')]);
});

test('a pause in typing starts a new step', () => {
  const history = createHistory(createStep(4000, 5000, 0, 'width'), createStep(5000, 6000, 2000, 'width'));

  expect(history.undoSteps).toHaveLength(2);
});

test('steps without a merge key stay separate', () => {
  const history = createHistory(createStep(4000, 5000, 0), createStep(5000, 6000, 1));

  expect(history.undoSteps).toHaveLength(2);
});

test('redo restores the step that was undone', () => {
  const history = createHistory(createStep(4000, 5000, 0), createStep(5000, 6000, 1));

  expect(redoStep(undoStep(history))).toEqual(history);
});

test('an edit after undo discards the redo steps', () => {
  const history = undoStep(createHistory(createStep(4000, 5000, 0)));

  expect(recordStep(history, createStep(4000, 3000, 1)).redoSteps).toEqual([]);
});
