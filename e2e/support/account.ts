import { expect } from '@playwright/test';
import { openApp, openMenuItem, tapControl } from './app';

export function openAppOnServer(page, stack) {
  return openApp(page, { devSettings: { billingBackend: 'server', serverUrl: stack.url } });
}

/** Taps a button that opens one of the server's pages, and resolves to that page. */
export async function openServerPage(page, buttonName) {
  const [popup] = await Promise.all([page.waitForEvent('popup'), tapControl(page, buttonName)]);
  return popup;
}

/** Clicks a control that redirects to the app, which then closes `popup`. */
export async function returnToApp(popup, name, role = 'button') {
  await popup.getByRole(role, { name }).click({ noWaitAfter: true });
  await expect.poll(() => popup.isClosed(), { timeout: 60_000 }).toBe(true);
}

export async function fillLogin(popup, { email, password }) {
  await popup.getByLabel('Email').fill(email);
  await popup.getByLabel('Password', { exact: true }).fill(password);
}

export async function submitLogin(popup, login, buttonName = 'Sign in') {
  await fillLogin(popup, login);
  await returnToApp(popup, buttonName);
}

export async function openPaywall(page) {
  await tapControl(page, 'Menu');
  await tapControl(page, 'Go Premium');
}

export async function openAccount(page) {
  await openMenuItem(page, 'Settings');
  await tapControl(page, /^(Free plan|\w+ Premium),/);
}
