// Three devices edit shared projects through a faulty network.
// SYNC_MODEL_OPERATIONS and SYNC_MODEL_SEED select a longer or a different run.
import { randomUUID } from 'node:crypto';

import { projectRoutes } from '@pergola/api/routes/projects';
import type { Project } from '@pergola/domain/projects';
import fc from 'fast-check';
import { expect } from 'vitest';

import type { Fault } from '../../support/fault-proxy';
import { addFreeLine } from '../../support/projects';
import type { SyncApp, SyncDevice } from '../../support/sync-device';
import type { TestServer } from '../../support/test-server';
import { test } from './sync-test';

const OPERATION_COUNT = Number(process.env.SYNC_MODEL_OPERATIONS ?? 300);
const SEED = Number(process.env.SYNC_MODEL_SEED ?? 1);
const TIMEOUT_MS = 60_000 + OPERATION_COUNT * 100;
const HOUR_MS = 60 * 60 * 1000;
/** Few projects, so that devices often edit the same one. */
const MAX_PROJECT_COUNT = 5;

const OPERATION_WEIGHTS = {
  create: 5,
  rename: 17,
  addLine: 17,
  archive: 3,
  delete: 2,
  resolveFailures: 12,
  sync: 24,
  startSync: 12,
  restart: 6,
  expireTokens: 2,
};
const FAULT_WEIGHTS: Record<Fault, number> = {
  none: 68,
  'drop-request': 8,
  'drop-response': 12,
  duplicate: 6,
  'late-duplicate': 6,
};

interface Client {
  device: SyncDevice;
  app: SyncApp;
  /** The project names that this user saw before replacing them, on screen or in a conflict. */
  seenNames: Set<string>;
}

/** A saved edit writes a unique `value`: a project name, or the id of a free line. */
interface SavedEdit {
  client: Client;
  projectId: string;
  value: string;
}

function createWeightedArbitrary<Value extends string>(weights: Record<Value, number>) {
  const values = Object.keys(weights) as Value[];
  return fc.oneof(...values.map((value) => ({ arbitrary: fc.constant(value), weight: weights[value] })));
}

function listValues({ name, adjustments }: Project) {
  return [name, ...adjustments.freeLines.map(({ id }) => id)];
}

function createSimulation(server: TestServer, clients: Client[]) {
  const savedEdits: SavedEdit[] = [];
  /** Values that their own author replaced, deleted, or discarded after seeing a conflict or a refusal. */
  const withdrawnValues = new Set<string>();
  const failureCounts = { conflict: 0, refusal: 0 };
  const backgroundSyncs: Promise<void>[] = [];
  let serverTime = Date.now();

  async function recordEdit(client: Client, projectId: string, value: string) {
    await client.app.waitForSave(projectId);
    savedEdits.push({ client, projectId, value });
  }

  async function resolveFailures({ app, seenNames }: Client, shouldOverwrite: boolean) {
    for (const change of app.listUnsentChanges()) {
      if (change.kind !== 'project' || change.failure === null) continue;
      failureCounts[change.failure.kind]++;
      if (change.failure.kind === 'conflict' && shouldOverwrite) {
        seenNames.add(change.failure.project.name);
        await app.keepFailedChange(change);
      } else {
        const baseValues = listValues(change.entry.base);
        for (const value of listValues(change.entry.local))
          if (!baseValues.includes(value)) withdrawnValues.add(value);
        await app.revertFailedChange(change);
      }
    }
  }

  async function runOperation(type: keyof typeof OPERATION_WEIGHTS, client: Client, choice: number) {
    const { app } = client;
    const projects = app.listProjects();
    const project = projects[choice % projects.length];
    const value = randomUUID();
    if (type === 'sync') await app.synchronize();
    if (type === 'startSync') backgroundSyncs.push(app.synchronize());
    if (type === 'resolveFailures') await resolveFailures(client, choice % 3 > 0);
    if (type === 'expireTokens') server.setTime(new Date((serverTime += HOUR_MS)));
    if (type === 'restart') {
      app.kill();
      client.app = await client.device.launchApp();
    }
    if (type === 'create' && projects.length < MAX_PROJECT_COUNT)
      await recordEdit(client, app.createProject({ name: value }), value);
    if (project === undefined) return;

    if (type === 'rename') {
      client.seenNames.add(project.name);
      if (app.getState(project.id).isUnsent) withdrawnValues.add(project.name);
      app.editProject(project.id, { name: value });
      await recordEdit(client, project.id, value);
    }
    if (type === 'addLine') {
      app.editProject(project.id, addFreeLine({ id: value }));
      await recordEdit(client, project.id, value);
    }
    if (type === 'archive') app.setProjectArchived(project.id, project.archivedAt === null);
    if (type === 'delete') {
      for (const deletedValue of listValues(project)) withdrawnValues.add(deletedValue);
      app.deleteProject(project.id);
    }
    await app.waitForSave(project.id);
  }

  async function runOperations() {
    clients.forEach(({ device }, index) => {
      const faults = fc.sample(createWeightedArbitrary(FAULT_WEIGHTS), {
        seed: SEED + index,
        numRuns: OPERATION_COUNT,
      });
      device.network.setFault(({ path }) => {
        const fault = faults.pop() ?? 'none';
        // A refresh token that is replayed after its successor was used ends the sign-in by design.
        return fault === 'late-duplicate' && path === '/auth/refresh' ? 'duplicate' : fault;
      });
    });
    const operation = fc.tuple(
      createWeightedArbitrary(OPERATION_WEIGHTS),
      fc.nat(clients.length - 1),
      fc.nat(59),
    );
    for (const [type, clientIndex, choice] of fc.sample(operation, {
      seed: SEED,
      numRuns: OPERATION_COUNT,
      unbiased: true,
    })) {
      await runOperation(type, clients[clientIndex]!, choice);
    }
    await Promise.all(backgroundSyncs);
  }

  /** On a reliable network, each user in turn overwrites their conflicts and discards their refusals. */
  async function emptyOutboxes() {
    for (const client of clients) {
      client.device.network.setFault('none');
      for (let attempt = 0; attempt < 4; attempt++) {
        await client.app.synchronize();
        await resolveFailures(client, true);
      }
    }
    for (const { app } of clients) await app.refreshProjects();
  }

  return { savedEdits, withdrawnValues, failureCounts, runOperations, emptyOutboxes };
}

/** Every version that the server wrote, by project id and in order, as the network saw it. */
function getServerVersions(clients: Client[]) {
  const versionsById = new Map<string, Project[]>();
  for (const { request, response } of clients.flatMap(({ device }) => device.network.exchanges)) {
    if (request.method === 'GET' || !request.path.startsWith('/projects') || response.status !== 200)
      continue;
    const project: Project = JSON.parse(response.body.toString());
    const versions = versionsById.get(project.id) ?? [];
    versions[project.version - 1] = project;
    versionsById.set(project.id, versions);
  }
  return versionsById;
}

/** The number of versions that hold `value` while their predecessor does not. */
function countWrites(versions: Project[], value: string) {
  const hasValue = versions.map((project) => listValues(project).includes(value));
  return hasValue.filter((isPresent, index) => isPresent && !hasValue[index - 1]).length;
}

test(
  `three devices converge and apply each saved edit exactly once (${OPERATION_COUNT} operations, seed ${SEED})`,
  { timeout: TIMEOUT_MS },
  async ({ server, owner, createDevice, annotate }) => {
    const clients: Client[] = [];
    for (const role of ['owner', 'sales', 'sales'] as const) {
      const device = await createDevice(role);
      clients.push({ device, app: await device.launchApp(), seenNames: new Set() });
    }
    const { savedEdits, withdrawnValues, failureCounts, ...simulation } = createSimulation(server, clients);
    await simulation.runOperations();
    await simulation.emptyOutboxes();

    const pages = await Promise.all(
      [false, true].map((archived) => owner.call(projectRoutes.listProjects, { query: { archived } })),
    );
    for (const { app } of clients) {
      expect(app.listUnsentChanges()).toEqual([]);
      expect(new Set(app.listProjects())).toEqual(new Set(pages.flatMap(({ items }) => items)));
    }

    const versionsById = getServerVersions(clients);
    for (const { projectId, value } of savedEdits) {
      const writeCount = countWrites(versionsById.get(projectId) ?? [], value);
      expect(writeCount, `writes of ${value}`).toBeOneOf(withdrawnValues.has(value) ? [0, 1] : [1]);
    }

    const authorByValue = new Map(savedEdits.map(({ value, client }) => [value, client]));
    for (const versions of versionsById.values()) {
      versions.slice(1).forEach((project, index) => {
        const previous = versions[index]!;
        expect(project.adjustments.freeLines, 'no write loses a line').toEqual(
          expect.arrayContaining(previous.adjustments.freeLines),
        );
        if (project.name === previous.name) return;
        expect(
          authorByValue.get(project.name)!.seenNames.has(previous.name),
          'no name is replaced unseen',
        ).toBe(true);
      });
    }

    expect(failureCounts.conflict).toBeGreaterThan(0);
    await annotate(
      `${savedEdits.length} saved edits, ${failureCounts.conflict} conflicts, ${failureCounts.refusal} refusals`,
    );
  },
);
