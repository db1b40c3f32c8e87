import { useSetAtom } from 'jotai';
import { useEffect, useState, type ReactNode } from 'react';

import { shouldOpenFirstSectionAtom, usePermission, useSession } from '../session';
import { GateScreen } from './gate-screen';
import { ReadOnlyApp, ReadOnlyNotice } from './read-only-app';

interface LockedAppProps {
  isReadOnlyPeriod: boolean;
  /** The app's navigator. */
  children: ReactNode;
}

/** The subscription gate and, for three days after an expiry, the read-only app behind it. */
export function LockedApp({ isReadOnlyPeriod, children }: LockedAppProps): ReactNode {
  const { entitlement } = useSession();
  const canViewProjects = usePermission('project.view');
  const [isViewingProjects, setIsViewingProjects] = useState(false);
  const setShouldOpenFirstSection = useSetAtom(shouldOpenFirstSectionAtom);
  useEffect(() => setShouldOpenFirstSection(true), [setShouldOpenFirstSection]);

  if (!isReadOnlyPeriod || !canViewProjects || entitlement === null) return <GateScreen />;
  return isViewingProjects ? (
    <ReadOnlyApp entitlement={entitlement} onClose={() => setIsViewingProjects(false)}>
      {children}
    </ReadOnlyApp>
  ) : (
    <GateScreen>
      <ReadOnlyNotice entitlement={entitlement} onOpen={() => setIsViewingProjects(true)} />
    </GateScreen>
  );
}
