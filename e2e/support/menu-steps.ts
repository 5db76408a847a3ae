import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { importMenu } from '../../server/src/menu/import-menu';
import type { TestServer } from '../../server/src/testing/test-server';

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
export const cartBar = (page: Page) => button(page, /^View cart/);
export const search = (page: Page, query: string) => page.getByRole('searchbox', { name: 'Search dishes' }).fill(query);

/** The dishes that are drawn, as they read from top to bottom. */
export function listedDishes(page: Page) {
  return button(page, /non-vegetarian/).evaluateAll((cards) =>
    cards
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map((card) => card.ariaLabel?.split(',')[0]),
  );
}

/** Imports these rows as Pune's whole menu. */
export async function replaceMenu(server: TestServer, rows: string[]) {
  const path = join(server.database.environment.DATA_DIR, 'menu.csv');
  await writeFile(path, ['category,name,portion,price', ...rows].join('\n'));
  await importMenu(server.running.context, { path }, { kitchen: 'Pune' });
}
