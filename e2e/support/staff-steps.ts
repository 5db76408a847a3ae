import type { Order, Point } from '@chicken-mutton/core';
import { type BrowserContextOptions, expect, type Page } from '@playwright/test';
import { signIn, STAFF } from '../../server/src/testing/people';
import type { TestServer } from '../../server/src/testing/test-server';
import { openApp } from './device-state';

type Numbered = Pick<Order, 'number'>;

/** For `newDevice` or `test.use`: a rider's phone that allows location, standing at the Pune kitchen. */
export const AT_THE_KITCHEN: BrowserContextOptions = {
  permissions: ['geolocation'],
  geolocation: { latitude: 18.5153, longitude: 73.8568 },
};

export async function openKitchen(page: Page, server: TestServer, phone = STAFF.kitchen) {
  await openApp(page, server, '/kitchen', { account: await signIn(server, phone) });
  await expect(page.getByRole('heading', { name: 'Orders', exact: true })).toBeVisible();
}

export async function openRider(page: Page, server: TestServer, phone = STAFF.rider) {
  await openApp(page, server, '/rider', { account: await signIn(server, phone) });
  await expect(page.getByRole('heading', { name: 'Deliveries' })).toBeVisible();
}

/** An order's ticket in the kitchen, or its card in the rider's list. */
export function cardOf(page: Page, { number }: Numbered) {
  return page.getByRole('group', { name: `Order ${number}`, exact: true });
}

export function pressOnCard(page: Page, order: Numbered, name: string) {
  return cardOf(page, order).getByRole('button', { name, exact: true }).click();
}

export async function accept(page: Page, order: Numbered, minutes = 20) {
  await pressOnCard(page, order, 'Accept');
  await page.getByRole('radio', { name: `${minutes} min` }).click();
  await page.getByRole('button', { name: `Accept · ${minutes} min` }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function reject(page: Page, order: Numbered, reason: string) {
  await pressOnCard(page, order, 'Reject');
  await page.getByRole('textbox', { name: 'Reason' }).fill(reason);
  await page.getByRole('button', { name: 'Reject order' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

export const markPreparing = (page: Page, order: Numbered) => pressOnCard(page, order, 'Mark preparing');
export const markReady = (page: Page, order: Numbered) => pressOnCard(page, order, 'Mark ready');

/** Ends on the trip screen. */
export async function pickUp(page: Page, order: Numbered) {
  await pressOnCard(page, order, 'Pick up');
  await expect(page.getByRole('heading', { name: `Order #${order.number}` })).toBeVisible();
}

/** The app shares the new position within 5 seconds. */
export function rideTo(page: Page, { lat, lng }: Point) {
  return page.context().setGeolocation({ latitude: lat, longitude: lng });
}

export const collectCash = (page: Page) => page.getByRole('button', { name: /^Cash collected/ }).click();
export const markDelivered = (page: Page) => page.getByRole('button', { name: 'Delivered', exact: true }).click();
