export const place = {
  currentPosition: 'Current location',
  useCurrentPosition: 'Use my current location',
  typeTown: 'Type a town or city',
  denied: 'Location is off for Wellnear',
  unavailable: 'We couldn’t find your location',
  typeInstead: 'Type your town above instead.',
  noTowns: 'No town found',
  noTownsHint: 'Check the spelling, try its English name, or choose a larger town nearby.',
} as const;
