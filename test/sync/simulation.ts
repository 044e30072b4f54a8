import fc from 'fast-check';

import { listEntryIds, listPages, revisePage, savePages } from './actions';
import { syncDevices, type TestServer } from './devices';
import { failNextRequest, ignoreFailure, loseNextResponse, runDuringNextRequest } from './faults';
import { RATINGS } from '../../src/domain/entries';
import {
  changeCycleDays,
  deleteEntry,
  loadPlan,
  pausePlan,
  rerateEntry,
  resumePlan,
} from '../../src/store/plan/thunks';
import type { TestDevice } from '../createTestStore';

interface StepContext {
  device: TestDevice;
  server: TestServer;
  /** Selects the step's page, entry or setting. */
  value: number;
  /** Each entry that was saved, with the edits made to it since. */
  editsByEntryId: Map<string, Set<'rerated' | 'deleted'>>;
  /** Requests that the network delivers again at a later step. */
  delayedRequests: Request[];
}

async function addEntry({ device, value, editsByEntryId }: StepContext) {
  editsByEntryId.set(await revisePage(device, 582 + value), new Set());
}

async function editEntry(
  { device, value, editsByEntryId }: StepContext,
  edit: 'rerated' | 'deleted',
) {
  const entryIds = await listEntryIds(device);
  const id = entryIds[value % entryIds.length];
  const edits = id && editsByEntryId.get(id);
  // An entry that is both rerated and deleted may rightly end up either way.
  if (!edits || (edits.size > 0 && !edits.has(edit))) return;
  edits.add(edit);
  const rating = RATINGS[value % RATINGS.length]!;
  await device.store.dispatch(edit === 'deleted' ? deleteEntry(id) : rerateEntry(id, rating));
}

const STEPS = {
  addEntry,
  rerateEntry: (context) => editEntry(context, 'rerated'),
  deleteEntry: (context) => editEntry(context, 'deleted'),
  changeCycle: ({ device, value }) => device.store.dispatch(changeCycleDays(1 + value)),
  togglePause: ({ device, value }) => device.store.dispatch(value % 2 ? pausePlan() : resumePlan()),

  async togglePage({ device, value }) {
    const pages = new Set(listPages(device));
    if (!pages.delete(582 + value)) pages.add(582 + value);
    await savePages(device, [...pages]);
  },

  async advanceDay({ device }) {
    device.services.clock.advanceDays(1);
    await device.store.dispatch(loadPlan());
  },

  sync: ({ device }) => syncDevices(device),

  async addEntryDuringSync(context) {
    runDuringNextRequest(context.device, context.server, () => addEntry(context));
    await syncDevices(context.device);
  },

  async loseRequest({ device }) {
    failNextRequest(device);
    await ignoreFailure(syncDevices(device));
  },

  async loseResponse({ device, server }) {
    loseNextResponse(device, server);
    await ignoreFailure(syncDevices(device));
  },

  async repeatRequest({ device, server, delayedRequests }) {
    device.services.fetch.mockImplementationOnce(async (input) => {
      const request = input as Request;
      delayedRequests.push(request.clone());
      await server.fetch(request.clone());
      return server.fetch(request);
    });
    await syncDevices(device);
  },

  async deliverDelayedRequests({ server, delayedRequests }) {
    for (const request of delayedRequests.splice(0)) await server.fetch(request);
  },
} satisfies Record<string, (context: StepContext) => Promise<void>>;

interface Step {
  name: keyof typeof STEPS;
  deviceIndex: number;
  value: number;
}

export const stepsArbitrary = fc.array<Step>(
  fc.record({
    name: fc.constantFrom(...(Object.keys(STEPS) as Step['name'][])),
    deviceIndex: fc.nat(2),
    // A small range makes the devices edit the same rows.
    value: fc.nat(4),
  }),
  { minLength: 50, maxLength: 70 },
);

/** Runs `steps`, and returns the IDs of the entries that were saved and not deleted. */
export async function runSimulation(devices: TestDevice[], server: TestServer, steps: Step[]) {
  const editsByEntryId: StepContext['editsByEntryId'] = new Map();
  const delayedRequests: Request[] = [];
  for (const { name, deviceIndex, value } of steps) {
    await STEPS[name]({
      device: devices[deviceIndex]!,
      server,
      value,
      editsByEntryId,
      delayedRequests,
    });
  }
  return new Set(
    [...editsByEntryId].filter(([, edits]) => !edits.has('deleted')).map(([id]) => id),
  );
}
