import type { TestDevice } from './createTestStore';
import { createSignedInStore } from './sync/devices';
import type { components } from '../src/api/schema';
import { listCoachMessages } from '../src/db/repositories/coachMessages';
import { getThreadStatus } from '../src/domain/coach/threadStatus';
import { selectReplyRequest } from '../src/store/coach/selectors';
import { selectIsOnline } from '../src/store/connectivity/slice';
import { changeSetting } from '../src/store/settings/thunks';
import { readUserData } from '../src/store/userData/thunks';

type CoachRequest = components['schemas']['CoachRequest'];

/** A signed-in user with juz 30 and the coach on. `coachRoute` receives each `/coach` body. */
export async function createCoachStore() {
  const device = await createSignedInStore();
  const coachRoute = jest.fn<Promise<Response>, [CoachRequest]>(async () =>
    Response.json({ text: 'Reply' }),
  );
  device.services.fetch.mockImplementation(async (input, init) => {
    const request = new Request(input, init);
    const isCoachRequest = request.url.endsWith('/coach');
    return isCoachRequest ? coachRoute(await request.json()) : device.server.fetch(request);
  });
  await device.store.dispatch(changeSetting('coachEnabled', true));
  return { ...device, coachRoute };
}

/** Returns the stored thread, oldest message first, and the status that the Coach tab shows. */
export async function readThread({ store }: TestDevice) {
  const messages = await store.dispatch(
    readUserData((scope) => listCoachMessages(scope, { limit: 100 })),
  );
  const [lastMessage] = messages;
  const state = store.getState();
  return {
    texts: messages.map(({ text }) => text).reverse(),
    lastMessage: lastMessage!,
    status: getThreadStatus(lastMessage, selectReplyRequest(state), selectIsOnline(state)),
  };
}
