import { expect, type Locator, type Page } from '@playwright/test';

import { createEmail, readLastCode, signIn } from './account';
import { getButton, openTab } from './app';
import { SERVER_URL } from './ports';
import type { CoachMessage } from '../../src/domain/coach/messages';
import { getJuzPages } from '../../src/domain/mushaf/juz';
import { getPagePortion } from '../../src/mushaf/pageIndex';

export const COACH_URL = `${SERVER_URL}/coach`;

const SYNC_BATCH_SIZE = 1000;

export function getComposer(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Ask your coach' });
}

/** Returns the rendered messages of one role, newest first. */
export function getMessages(page: Page, role: CoachMessage['role']): Locator {
  return page.getByTestId(`coach-message-${role}`);
}

export async function sendQuestion(page: Page, question: string) {
  await getComposer(page).fill(question);
  await getButton(page, 'Send').click();
}

/** Answers the next request in place of the server. */
export async function mockCoachResponse(page: Page, status: number, json: object) {
  await page.route(COACH_URL, (route) => route.fulfill({ status, json }), { times: 1 });
}

/** Creates an account on the server with juz 30, the coach on and `thread`. Returns its address. */
export async function createCoachAccount(thread: CoachMessage[] = []): Promise<string> {
  const email = createEmail();
  await postJson('/auth/code', { email });
  const verification = await postJson('/auth/verify', { email, code: await readLastCode(email) });
  const headers = { Authorization: `Bearer ${(await verification.json()).token}` };

  const dates = { addedAt: '2027-01-08', queueStartDate: '2027-01-08' };
  const changes = [
    createChange('settings', { key: 'coachEnabled', value: true }),
    ...getJuzPages(30).map((page) =>
      createChange('memorizedPages', { ...getPagePortion(page), ...dates }),
    ),
    ...thread.map((message) => createChange('coachMessages', message)),
  ];
  for (let index = 0; index < changes.length; index += SYNC_BATCH_SIZE) {
    const batch = changes.slice(index, index + SYNC_BATCH_SIZE);
    const response = await postJson('/sync', { epoch: null, cursor: 0, changes: batch }, headers);
    expect((await response.json()).rejectedChanges).toEqual([]);
  }
  return email;
}

/** Goes from Welcome to the Coach tab of a new account from `createCoachAccount`. */
export async function openCoach(page: Page, thread?: CoachMessage[]) {
  await signIn(page, await createCoachAccount(thread));
  await openTab(page, 'Coach');
}

function createChange(table: string, values: object) {
  return { table, row: { ...values, updatedAt: 1, deletedAt: null } };
}

function postJson(path: string, body: object, headers = {}): Promise<Response> {
  return fetch(SERVER_URL + path, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
}
