import type { ApiClient, Route, RouteInput } from '@pergola/api';
import { ProblemError } from '@pergola/domain/problems';
import pLimit from 'p-limit';

import type { LocalFileStore } from '../services/storage';
import { convertToRefusal } from './connection';
import { deduplicateCalls } from './deduplicate-calls';
import type { RecordStore } from './record-store';
import { OUTBOX_FORMAT_VERSION, type CallQueue, type QueuedCall, type Refusal } from './records';

export interface QueueOptions {
  /** Names the changed thing. Its calls are sent in order, and count as one unsent change. */
  subjectId: string;
  /** What the list of unsent changes shows. */
  label: CallQueue['label'];
  /** The calls wait until the server has this project. */
  projectId?: string;
  /** The queries to refetch after the server answers the call and before its pending mark clears. */
  queryKeys?: QueuedCall['queryKeys'];
}

export interface CallOutbox {
  /** Resolves once the call is on disk. It may be sent more than once, so `route` must be idempotent. */
  add<R extends Route>(route: R, input: RouteInput<R>, options: QueueOptions): Promise<void>;
  /** Replaces a subject's calls on disk, and deletes the files of those that were removed. */
  update(subjectId: string, getCalls: (calls: QueuedCall[]) => QueuedCall[]): Promise<void>;
  /** Sends every call that is not refused. Rejects with an error that allows a retry. */
  send(subjectId: string): Promise<void>;
}

interface CallOutboxOptions {
  store: RecordStore;
  api: ApiClient;
  files: LocalFileStore;
  createId(): string;
  canSend(): boolean;
  refetchQueries(queryKeys: QueuedCall['queryKeys']): Promise<unknown>;
}

/** Overwrite for a conflict; Try again for any other refusal. */
export function keepRefusedCall(call: QueuedCall): QueuedCall {
  const { input, refusal } = call;
  const body = refusal?.code === 'edit-conflict' ? { ...input.body, overwrite: true } : input.body;
  return { ...call, input: { ...input, body }, refusal: null };
}

export function createCallOutbox({
  store,
  api,
  files,
  createId,
  canSend,
  refetchQueries,
}: CallOutboxOptions): CallOutbox {
  // Uploads have their own limit, so a slow one delays nothing but other uploads.
  const runUpload = pLimit(1);
  const runCall = pLimit(2);

  async function writeUpload(fileName: string, bytes: Uint8Array): Promise<string> {
    try {
      await files.write(fileName, bytes);
      return fileName;
    } catch (cause) {
      throw new ProblemError('device-storage-full', {}, { cause });
    }
  }

  async function updateCalls(
    subjectId: string,
    getCalls: (calls: QueuedCall[]) => QueuedCall[],
  ): Promise<void> {
    let removedCalls: QueuedCall[] = [];
    await store.update({ callQueues: [subjectId] }, ({ callQueues }) => {
      const queue = callQueues.get(subjectId);
      if (queue === undefined) return;
      const calls = getCalls(queue.calls);
      const keptIds = new Set(calls.map(({ id }) => id));
      removedCalls = queue.calls.filter(({ id }) => !keptIds.has(id));
      if (calls.length === 0) callQueues.delete(subjectId);
      else callQueues.set(subjectId, { ...queue, calls });
    });
    for (const { fileName } of removedCalls) if (fileName !== null) await files.remove(fileName);
  }

  /** Returns null when the server accepts the call. */
  async function attemptCall({ id, route, input, fileName }: QueuedCall): Promise<Refusal | null> {
    if (!canSend()) throw new ProblemError('offline');
    try {
      const file = fileName === null ? undefined : await files.read(fileName);
      if (file === null) throw new ProblemError('not-found');
      const callInput = { ...input, file, idempotencyKey: id };
      await api.call(route, callInput);
      return null;
    } catch (error) {
      const refusal = convertToRefusal(error);
      const isAlreadyDeleted = route.method === 'DELETE' && refusal.code === 'not-found';
      return isAlreadyDeleted ? null : refusal;
    }
  }

  function findNextCall(subjectId: string): QueuedCall | undefined {
    return store.records.callQueues.get(subjectId)?.calls.find(({ refusal }) => refusal === null);
  }

  async function sendCall(subjectId: string, sentCall: QueuedCall): Promise<void> {
    const refusal = await (sentCall.fileName === null ? runCall : runUpload)(attemptCall, sentCall);
    await refetchQueries(sentCall.queryKeys);
    if (refusal !== null) {
      return updateCalls(subjectId, (calls) =>
        calls.map((call) => (call.id === sentCall.id ? { ...call, refusal } : call)),
      );
    }
    await updateCalls(subjectId, (calls) => calls.filter(({ id }) => id !== sentCall.id));
  }

  return {
    async add(
      { method, path, summary, access },
      routeInput,
      { subjectId, label, projectId = null, queryKeys = [] },
    ) {
      const { file, ...input } = routeInput as QueuedCall['input'] & { file?: Uint8Array };
      const id = createId();
      const fileName = file === undefined ? null : await writeUpload(`upload-${id}`, file);
      const call = {
        id,
        route: { method, path, summary, access },
        input,
        fileName,
        queryKeys,
        refusal: null,
      };
      await store.update({ callQueues: [subjectId] }, ({ callQueues }) => {
        const calls = [...(callQueues.get(subjectId)?.calls ?? []), call];
        callQueues.set(subjectId, { formatVersion: OUTBOX_FORMAT_VERSION, label, projectId, calls });
      });
    },

    update: updateCalls,

    send: deduplicateCalls(async (subjectId) => {
      for (let call = findNextCall(subjectId); call !== undefined; call = findNextCall(subjectId)) {
        await sendCall(subjectId, call);
      }
    }),
  };
}
