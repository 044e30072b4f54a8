import type { Locator, Page } from '@playwright/test';

import { signIn } from './account';
import { getButton, openTab } from './app';
import { localize } from './localize';
import { SERVER_URL } from './ports';
import { openServerAccount } from './serverAccount';
import type { CoachMessage } from '../../src/domain/coach/messages';
import { getJuzPages } from '../../src/domain/mushaf/juz';
import { getPagePortion } from '../../src/mushaf/pageIndex';

export const COACH_URL = `${SERVER_URL}/coach`;

export function getComposer(page: Page): Locator {
  return page.getByRole('textbox', { name: localize('Ask your coach') });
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
export async function stubCoachReply(page: Page, text: string) {
  await page.route(COACH_URL, (route) => route.fulfill({ json: { text } }), { times: 1 });
}

/** Creates an account on the server with juz 30, the coach on and `thread`. Returns its address. */
export async function createCoachAccount(thread: CoachMessage[] = []): Promise<string> {
  const account = await openServerAccount();
  const dates = { addedAt: '2027-01-08', queueStartDate: '2027-01-08' };
  await account.pushRows({
    settings: [{ key: 'coachEnabled', value: true }],
    memorizedPages: getJuzPages(30).map((page) => ({ ...getPagePortion(page), ...dates })),
    coachMessages: thread,
  });
  return account.email;
}

/** Goes from Welcome to the Coach tab of a new account from `createCoachAccount`. */
export async function openCoach(page: Page, thread?: CoachMessage[]) {
  await signIn(page, await createCoachAccount(thread));
  await openTab(page, 'Coach');
}
