import { useDeferredValue, type ReactNode } from 'react';

/** Updates its children after the frame that shows the rest of an edit. They must not include a text input. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(children);
}
