const MAX_UNDO_STEPS = 100;

/** Edits of one field that are closer together than this, such as keystrokes, are undone as one step. */
const MERGE_INTERVAL_MS = 1500;

/** The changed fields of a record, with their values before and after an edit. */
export interface UndoStep<Fields> {
  before: Partial<Fields>;
  after: Partial<Fields>;
  /** Identifies the typed field. A step without a key never merges. */
  mergeKey?: string;
  timeMs: number;
}

export interface UndoHistory<Fields> {
  undoSteps: UndoStep<Fields>[];
  redoSteps: UndoStep<Fields>[];
}

export const EMPTY_HISTORY = { undoSteps: [], redoSteps: [] };

export function recordStep<Fields>(
  { undoSteps, redoSteps }: UndoHistory<Fields>,
  step: UndoStep<Fields>,
): UndoHistory<Fields> {
  const lastStep = undoSteps.at(-1);
  const isContinuation =
    step.mergeKey !== undefined &&
    step.mergeKey === lastStep?.mergeKey &&
    step.timeMs - lastStep.timeMs < MERGE_INTERVAL_MS &&
    redoSteps.length === 0;
  return {
    undoSteps: isContinuation
      ? [...undoSteps.slice(0, -1), { ...step, before: lastStep.before }]
      : [...undoSteps, step].slice(-MAX_UNDO_STEPS),
    redoSteps: [],
  };
}

export function undoStep<Fields>({ undoSteps, redoSteps }: UndoHistory<Fields>): UndoHistory<Fields> {
  return { undoSteps: undoSteps.slice(0, -1), redoSteps: [...redoSteps, ...undoSteps.slice(-1)] };
}

export function redoStep<Fields>({ undoSteps, redoSteps }: UndoHistory<Fields>): UndoHistory<Fields> {
  return { undoSteps: [...undoSteps, ...redoSteps.slice(-1)], redoSteps: redoSteps.slice(0, -1) };
}
