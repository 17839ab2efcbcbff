import { t } from 'i18next';

it.each([
  ['Today, 3:30 PM', 'You can cancel until today, 3:30 PM'],
  ['Tomorrow, 9:00 AM', 'You can cancel until tomorrow, 9:00 AM'],
  ['Wed, Feb 3, 7:00 AM', 'You can cancel until Wed, Feb 3, 7:00 AM'],
])('interpolates the time "%s" as "%s"', (time, expected) => {
  expect(t('appointments.cancel.deadline', { time })).toBe(expected);
});

it('lowercases an age inside a sentence', () => {
  expect(t('devices.lastSync', { age: 'Just now' })).toBe('Last synced just now');
});
