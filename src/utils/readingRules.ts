// The app applies the server's rules offline. This is its only import from server/.
export * from '../../server/src/reading-rules/flags';
export * from '../../server/src/reading-rules/guidance';
export * from '../../server/src/reading-rules/limits';
export * from '../../server/src/reading-rules/units';
