import type { Project } from '@pergola/domain/projects';
import { useFocusEffect } from '@react-navigation/native';
import { useStore } from 'jotai';
import { useCallback, useState } from 'react';

import { useSync } from '../sync';

/** Every project on the device. It is not updated under another screen, so an edit never sorts the list. */
export function useProjectList(): Project[] {
  const { listProjects, listRevisionAtom, refreshProjects } = useSync();
  const atomStore = useStore();
  const [projects, setProjects] = useState(listProjects);
  useFocusEffect(
    useCallback(() => {
      setProjects(listProjects());
      void refreshProjects();
      return atomStore.sub(listRevisionAtom, () => setProjects(listProjects()));
    }, [atomStore, listProjects, listRevisionAtom, refreshProjects]),
  );
  return projects;
}
