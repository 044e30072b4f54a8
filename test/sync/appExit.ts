import { restartApp } from './devices';
import type { TestDevice } from '../createTestStore';

interface ExitScenario<Device extends TestDevice, Outcome> {
  createDevice: () => Promise<Device>;
  runAction: (device: Device) => Promise<unknown>;
  readOutcome: (restartedDevice: Device) => Promise<Outcome>;
}

/**
 * Closes the app before each SQL statement, request, file deletion and secure store write of an
 * action in turn, and once after it. Returns the distinct outcomes after a restart, in that order.
 */
export async function listExitOutcomes<Device extends TestDevice, Outcome>({
  createDevice,
  runAction,
  readOutcome,
}: ExitScenario<Device, Outcome>): Promise<Outcome[]> {
  const outcomesByJson = new Map<string, Outcome>();
  for (let stepCount = 0, hasFinished = false; !hasFinished; stepCount++) {
    const device = await createDevice();
    hasFinished = await runSteps(device, stepCount, () => runAction(device));
    const outcome = await readOutcome({ ...device, ...(await restartApp(device)) });
    outcomesByJson.set(JSON.stringify(outcome), outcome);
  }
  return [...outcomesByJson.values()];
}

/** Blocks `action` for ever after `stepCount` operations. Returns true if it needed no more. */
async function runSteps(
  { services }: TestDevice,
  stepCount: number,
  action: () => Promise<unknown>,
) {
  const connection = await services.openSqlConnection();
  const operations: [object, string][] = [
    [connection, 'execute'],
    [connection, 'query'],
    [services, 'fetch'],
    [services.fileStore, 'deleteFile'],
    [services.secureStore, 'setItem'],
    [services.secureStore, 'removeItem'],
  ];
  const originals = operations.map(([target, name]) => Reflect.get(target, name));

  let remainingSteps = stepCount;
  const hasFinished = await new Promise<boolean>((resolve, reject) => {
    operations.forEach(([target, name], index) =>
      Reflect.set(target, name, (...args: unknown[]) => {
        if (remainingSteps-- > 0) return originals[index].apply(target, args);
        resolve(false);
        return new Promise(() => {});
      }),
    );
    action().then(() => resolve(true), reject);
  });

  operations.forEach(([target, name], index) => Reflect.set(target, name, originals[index]));
  // SQLite discards the open transaction of a process that exits. This fails if there is none.
  await connection.execute('rollback').catch(() => undefined);
  return hasFinished;
}
