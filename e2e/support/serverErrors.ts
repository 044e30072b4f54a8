import type { Page } from '@playwright/test';

import { SERVER_URL } from './ports';

/** Answers each later request for the glob `path` with one of the server's errors. */
export async function stubServerError(page: Page, path: string, status: number, code: string) {
  const headers = {
    'Access-Control-Allow-Origin': '*',
    'Access-Control-Expose-Headers': 'Retry-After',
    'Retry-After': '840',
  };
  await page.route(SERVER_URL + path, (route) =>
    route.fulfill({ status, headers, json: { code, message: code } }),
  );
}

/** Leaves each later request for the glob `path` unanswered, and disables the app's timeouts. */
export async function stallRequests(page: Page, path: string) {
  await page.evaluate(() => {
    AbortSignal.timeout = () => new AbortController().signal;
  });
  await page.route(SERVER_URL + path, () => {});
}
