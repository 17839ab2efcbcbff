import { extractInviteCode } from './inviteCode';

it.each([
  ['', ''],
  ['k7m', 'K7M'],
  [' k7m-4qx\n', 'K7M4QX'],
  ['Please use this code:\n\nK7M4QX\n\nIt works once.', 'K7M4QX'],
  ['PLEASE use k7m4qx, thanks', 'K7M4QX'],
  ['Please use KWMHQX.', 'KWMHQX'],
  ['Please call me later', undefined],
  ['K7M4QX2', undefined],
])('extracts from %j the code %j', (text, expected) => {
  expect(extractInviteCode(text)).toBe(expected);
});
