import type { ReactNode } from 'react';

export function EntitlementGate({ children }: { children: ReactNode }): ReactNode {
  return children;
}
