import type { ProjectEdit } from './pending-project';

export type SaveState = 'saving' | 'saved' | 'disk-full';

/** Edits that are on screen but not yet on disk. Those made during a write are combined into the next one. */
export interface EditBuffer {
  edits: ReadonlyMap<string, ProjectEdit>;
  getSaveState(projectId: string): SaveState;
  add(edit: ProjectEdit): void;
  /** Waits for the writes in progress, and repeats those that failed. Never rejects. */
  flush(): Promise<void>;
}

export function createEditBuffer(
  writeEdit: (edit: ProjectEdit) => Promise<void>,
  onChange: (projectId: string) => void,
): EditBuffer {
  const edits = new Map<string, ProjectEdit>();
  const activeWrites = new Map<string, Promise<void>>();
  const failedIds = new Set<string>();

  async function writeEdits(projectId: string): Promise<void> {
    try {
      for (let edit = edits.get(projectId); edit !== undefined; edit = edits.get(projectId)) {
        await writeEdit(edit);
        const latestEdit = edits.get(projectId) ?? edit;
        if (latestEdit === edit) edits.delete(projectId);
        else edits.set(projectId, { before: edit.after, after: latestEdit.after });
        failedIds.delete(projectId);
        onChange(projectId);
      }
    } catch {
      // The edit stays in the buffer, and `getSaveState` reports the failure.
      failedIds.add(projectId);
      onChange(projectId);
    }
    activeWrites.delete(projectId);
  }

  function startWrite(projectId: string): Promise<void> {
    const write = activeWrites.get(projectId) ?? writeEdits(projectId);
    activeWrites.set(projectId, write);
    return write;
  }

  return {
    edits,

    getSaveState(projectId) {
      if (failedIds.has(projectId)) return 'disk-full';
      return edits.has(projectId) ? 'saving' : 'saved';
    },

    add({ before, after }) {
      edits.set(after.id, { before: edits.get(after.id)?.before ?? before, after });
      void startWrite(after.id);
      onChange(after.id);
    },

    async flush() {
      await Promise.all([...edits.keys()].map(startWrite));
    },
  };
}
