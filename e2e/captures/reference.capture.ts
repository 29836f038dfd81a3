import { test } from '@playwright/test';
import { openApp, openMenuItem, tapControl } from '../support/app';
import { captureScreen } from '../support/capture';

test('signs', async ({ page }) => {
  await openApp(page);
  await openMenuItem(page, 'Safety signs');
  await captureScreen(page, 'signs');
  await tapControl(page, 'Substance', 'radio');
  await captureScreen(page, 'signs-substance');
  await tapControl(page, 'Mandatory', 'radio');
  await tapControl(page, 'Wear ear protection');
  await captureScreen(page, 'sign-sheet');
});

test('test day', async ({ page }) => {
  await openApp(page);
  await openMenuItem(page, 'Test day');
  await captureScreen(page, 'test-day');
  await captureScreen(page, 'test-day-help', { anchorText: 'Help with reading or English' });
});
