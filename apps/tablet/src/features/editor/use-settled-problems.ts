import type { DesignProblem } from '@pergola/engine';
import { useEffect, useState } from 'react';

const TYPING_PAUSE_MS = 600;
export const NO_PROBLEMS: DesignProblem[] = [];

/** Holds back new problems until typing pauses, so that "5", "50" and "500" raise no error on the way to "5000". */
export function useSettledProblems(problems: DesignProblem[]): DesignProblem[] {
  const [isSettled, setIsSettled] = useState(problems.length > 0);
  if (isSettled && problems.length === 0) setIsSettled(false);
  useEffect(() => {
    if (problems.length === 0) return;
    const timer = setTimeout(() => setIsSettled(true), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [problems]);
  return isSettled ? problems : NO_PROBLEMS;
}
