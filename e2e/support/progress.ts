import { expect, type Locator, type Page } from '@playwright/test';
import { colord } from 'colord';

import { getButton, openTab } from './app';

/** `dayAndMonth` is written as `8 January`. */
export function getCalendarDay(page: Page, dayAndMonth: string): Locator {
  return getButton(page, new RegExp(`, ${dayAndMonth}`));
}

/** Asserts the fill, as a hex colour, of the topmost filled element at the centre of `day`. */
export async function expectDayColor(day: Locator, expectedColor: string) {
  await expect.poll(async () => colord(await day.evaluate(readFill)).toHex()).toBe(expectedColor);
}

function readFill(element: Element): string {
  const { x, y, width, height } = element.getBoundingClientRect();
  return document
    .elementsFromPoint(x + width / 2, y + height / 2)
    .map((layer) => getComputedStyle(layer).backgroundColor)
    .find((color) => color !== 'rgba(0, 0, 0, 0)')!;
}

export async function openInsights(page: Page) {
  await openTab(page, 'Progress');
  await openTab(page, 'Insights');
}

export async function openPageEditor(page: Page) {
  await openTab(page, 'Memorized');
  await getButton(page, 'Edit pages').click();
}
