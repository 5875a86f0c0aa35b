import type { Locator, Page } from 'playwright-core';

import { TEST_PASSWORD } from '../seed/testUser';

// What a person does on the preview and the pages, for tests, screenshots and benchmarks.

export function control(page: Page, name: string | RegExp): Locator {
  const named = { name, exact: true };

  return page
    .getByRole('button', named)
    .or(page.getByRole('tab', named))
    .or(page.getByRole('switch', named))
    .or(page.getByRole('radio', named))
    .first();
}

export async function press(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await control(page, name).click();
}

export function fill(page: Page, label: string, text: string): Promise<void> {
  return page.getByLabel(label, { exact: true }).filter({ visible: true }).last().fill(text);
}

export function text(page: Page, words: string | RegExp): Locator {
  return page.getByText(words).filter({ visible: true }).first();
}

export async function signIn(page: Page, email: string): Promise<void> {
  await fill(page, 'Email', email);
  await fill(page, 'Password', TEST_PASSWORD);
  await press(page, 'Sign in');
}

export async function joinAs(page: Page, name: string): Promise<void> {
  await fill(page, 'Your name', name);
  await press(page, 'Join call');
  await control(page, 'Leave').waitFor();
}
