export const readings = {
  kinds: { glucose: 'Glucose', bp: 'Blood pressure' },
  flags: { low: 'Low', normal: 'Normal', high: 'High', very_high: 'Very high' },
  units: { mgdl: 'mg/dL', mmol: 'mmol/L', mmhg: 'mmHg', bpm: 'bpm' },
  localTime: '{{time}} (local time)',
  patientTime: '{{time}} (their time)',
  age: {
    now: 'Just now',
    minutes: '{{count}} min ago',
    hours: '{{count}} h ago',
    days_one: '{{count}} day ago',
    days_other: '{{count}} days ago',
    months: '{{count}} months ago',
    years: '{{count}} years ago',
  },
} as const;
