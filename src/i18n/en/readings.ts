export const readings = {
  kinds: { glucose: 'Glucose', bp: 'Blood pressure' },
  flags: { low: 'Low', normal: 'Normal', high: 'High', very_high: 'Very high' },
  units: { mgdl: 'mg/dL', mmol: 'mmol/L', mmhg: 'mmHg', bpm: 'bpm' },
  fields: {
    glucose_mgdl: 'Glucose',
    systolic: 'Systolic',
    diastolic: 'Diastolic',
    pulse: 'Pulse',
    meal_context: 'Meal',
    measured_at: 'Measured',
    note: 'Note',
    source: 'Source',
    device: 'Device',
  },
  contexts: {
    fasting: 'Fasting',
    before_meal: 'Before meal',
    after_meal: 'After meal',
    random: 'Random',
    morning: 'Morning',
    evening: 'Evening',
  },
  sources: { manual: 'Added manually', device: 'Synced from a meter', import: 'Imported' },
  count_one: '{{countText}} reading',
  count_other: '{{countText}} readings',
  pulse: 'Pulse {{pulse}}',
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
  measure: 'Measure with device',
  addManually: 'Add manually',
  empty: {
    title: 'No readings yet – pair a device or add one.',
    message: 'Your glucose and blood pressure history stays here until you delete it.',
  },
  latest: { none: 'None yet', unavailable: 'Not loaded', add: 'Add one' },
  reportHint: 'A summary to take to your doctor',
  recent: 'Recent readings',
  history: {
    title: 'History',
    all: 'All',
    empty: {
      all: 'No readings yet',
      glucose: 'No glucose readings yet',
      bp: 'No blood pressure readings yet',
    },
    incomplete: 'Earlier readings didn’t load',
    incompleteHint: 'You see only what is saved on this phone. Tap to try again.',
  },
  form: {
    addTitle: 'Add reading',
    editTitle: 'Edit reading',
    save: 'Save reading',
    saved: 'Reading saved',
    notePlaceholder: { glucose: 'What you ate, how you feel…', bp: 'Left arm, after a walk…' },
    phoneTimeHint: 'Shown in your current time zone.',
  },
  detail: {
    title: 'Reading',
    edit: 'Edit reading',
    delete: 'Delete reading',
    deleted: 'This reading was deleted',
    unavailable: 'This reading is no longer available',
  },
  deletion: {
    title: 'Delete this reading?',
    message: '{{value}}\n{{time}}\n\nThis can’t be undone.',
    confirm: 'Delete',
    label: 'Delete {{value}}',
    done: 'Reading deleted',
  },
  upload: {
    waitingCount: '{{countText}} waiting to upload',
    waiting: 'Waiting to upload',
    waitingHint: 'Safe on this phone. It uploads by itself when you’re online.',
    rejected: 'Not uploaded',
    rejectedCount_one: '1 reading couldn’t be uploaded',
    rejectedCount_other: '{{count}} readings couldn’t be uploaded',
    retry: 'Try uploading again',
    unreadable: 'Some unsent readings couldn’t be opened',
    unreadableHint: 'They are still on this phone. Restart or update Wellnear to try again.',
    writeFailed: 'This couldn’t be saved on your phone',
    writeFailedHint:
      'Free up storage or go online so that waiting readings can upload, then try again.',
  },
  accessRemoved: 'These readings are no longer shared with you.',
} as const;

export const trends = {
  ranges: { '7d': '7 days', '30d': '30 days', '90d': '90 days', all: 'All time' },
  periods: { '7d': 'last 7 days', '30d': 'last 30 days', '90d': 'last 90 days', all: 'all time' },
  average: 'Average, {{period}}',
  singleReading: 'One reading',
  showAverage: 'Show the average',
  empty: 'Nothing in this period',
  emptyHint: 'Choose a longer one to see earlier readings.',
  waitingHint: 'The chart updates after the upload',
  touchHint: 'Touch the chart to read a value',
  normalBand: { glucose: 'Normal non-fasting range', bp: 'Normal range' },
  range: 'Lowest to highest',
  extremes: 'Lowest {{min}} · highest {{max}}',
  summary:
    '{{kind}} chart, {{period}}. {{readings}}. Average {{mean}}, lowest {{min}}, highest {{max}}.',
  percent: '{{value}}%',
  normalShare: '{{share}} normal',
  flagCount: '{{flag}} {{countText}}',
  seriesRange: '{{series}} range',
  groupAverage: '{{group}} average',
} as const;

export const guidance = {
  low_glucose: { title: 'Your blood sugar is low', relativeTitle: 'Their blood sugar is low' },
  very_low_glucose: {
    title: 'Your blood sugar is very low',
    relativeTitle: 'Their blood sugar is very low',
  },
  very_high_bp: {
    title: 'Your blood pressure is very high',
    relativeTitle: 'Their blood pressure is very high',
  },
  steps: {
    getHelp: 'Act now and get someone to stay with you.',
    takeSugar: 'Take 15 g of fast sugar, such as half a cup of juice.',
    recheckGlucose: 'Check again in 15 minutes. Repeat if it is still below {{threshold}}.',
    contactDoctor: 'Contact your doctor today.',
    checkSymptoms:
      'Call emergency services now if you have chest, back or stomach pain, trouble breathing, numbness or weakness, a sudden bad headache, or trouble seeing or speaking.',
    recheckPressure:
      'Otherwise, sit quietly for 5 minutes and measure again. If it is still this high, call your doctor now.',
    offerSugar:
      'Check on them now. If they are awake and can swallow, they should take 15 g of fast sugar, such as half a cup of juice.',
    treatSevereLow:
      'If they cannot swallow, have a seizure or do not wake, give nothing by mouth. Use glucagon if there is any and call emergency services.',
    checkTheirSymptoms:
      'Call emergency services now if they have chest, back or stomach pain, trouble breathing, numbness or weakness, a sudden bad headache, or trouble seeing or speaking.',
    recheckTheirPressure:
      'Otherwise, they should sit quietly for 5 minutes and measure again. If it is still this high, call their doctor now.',
  },
  relativesNotTold:
    'If you share with relatives, they haven’t been told yet: this reading isn’t uploaded.',
} as const;
