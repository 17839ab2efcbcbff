import { expect } from '@playwright/test';

/** Ignores the screens that stay mounted beneath the current one. */
export function getVisibleText(page, text, options?) {
  return page.getByText(text, options).and(page.locator(':not([aria-hidden=true] *):visible'));
}

export function pressButton(page, name) {
  return page.getByRole('button', { name }).click();
}

export function chooseOption(page, name) {
  return page.getByRole('radio', { name, exact: true }).click();
}

export function fillField(page, name, text) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

/** Opens the picker of the button `name`. `value` is `yyyy-MM-dd`, `HH:mm`, or both joined by T. */
export async function pickDateTime(page, name, value) {
  await page.getByRole('button', { name, exact: true }).click();
  await page.getByLabel('Picker value').fill(value);
  await pressButton(page, 'Done');
}

export function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

/** Submits the sign-in form and returns the mail that arrived by SMTP. */
export async function requestLoginMail(page, server, email) {
  await fillField(page, 'E-mail', email);
  await pressButton(page, 'Send code');
  await expect(page.getByLabel('6-digit code')).toBeVisible();
  return server.mails.findLast((mail) => mail.to === email);
}

export async function signIn(page, server, email) {
  const mail = await requestLoginMail(page, server, email);
  await fillField(page, '6-digit code', mail.subject);
  await expect(page.getByLabel('6-digit code')).toBeHidden();
}

/** Chooses the first town that the open place sheet finds. */
export async function chooseTown(page, name) {
  await page.getByLabel('Type a town or city').fill(name);
  await page.getByRole('dialog').getByRole('button', { name }).first().click();
}
