export const report = {
  title: 'PDF report',
  description: 'A summary with charts and averages, to print or send before a visit.',
  range: 'Period',
  withTable: 'The readings are listed after the summary.',
  withoutTable: 'Summary only, without the list of readings.',
  create: 'Create and share',
  creating: 'Creating report…',
  created: 'Report created',
  failed: 'We couldn’t create the report',
  errors: {
    forbidden: 'These readings are no longer shared with you.',
    rate_limited: 'You’ve created a lot of reports. Please try again in a minute.',
  },
} as const;
