import { fillField, openTab, pressButton } from './actions';

export async function signIn(email) {
  await fillField('E-mail', email);
  await pressButton('Send code');
  await fillField('6-digit code', '482913');
}

export async function signOut() {
  await openTab('Account');
  await pressButton('Sign out');
  await pressButton('Sign out');
}
