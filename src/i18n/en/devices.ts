export const devices = {
  title: 'Devices',
  paired: 'Your devices',
  kinds: { glucometer: 'Glucometer', bp_monitor: 'Blood pressure monitor' },
  lastSync: 'Last synced {{age, midSentence}}',
  neverSynced: 'No full sync yet',
  add: 'Pair another meter',
  choose: 'Which meter are you using?',
  bluetooth: {
    denied: {
      title: 'Allow Bluetooth to use your meter',
      message:
        'Wellnear needs Bluetooth only to find your meter and copy its readings. Allow it in your phone’s settings, where it may be called Nearby devices or Location.',
    },
    off: {
      title: 'Turn on Bluetooth',
      message:
        'Your meter sends its readings over Bluetooth. Turn it on in your phone’s settings, then come back here.',
    },
    unsupported: {
      title: 'This phone can’t connect to meters',
      message: 'It doesn’t have the kind of Bluetooth they use. You can still type in readings.',
    },
  },
  scan: {
    title: 'Nearby',
    scanning: 'Scanning…',
    searching: 'Looking for your meter',
    searchingHint: 'Turn on your ForaCare or iHealth meter and hold it near your phone.',
    empty: 'No meters found',
    emptyHint:
      'Check that your ForaCare or iHealth meter is close by and its Bluetooth light is blinking. Some meters show up only just after a measurement.',
    hint: 'Can’t see your meter? Turn on its Bluetooth and hold it near your phone.',
    again: 'Scan again',
  },
  pairing: {
    pair: 'Pair',
    label: 'Pair {{model}}',
    pending: 'Pairing…',
    hint: 'If your phone asks for a code, look for it on the meter.',
  },
  userNumber: {
    title: 'Which user are you?',
    message:
      '{{model}} can store readings for two people. Choose the number you use on it, so that only your readings are added.',
    option: 'User {{number}}',
    all: 'Only I use this monitor',
  },
  unsupported: {
    badge: 'Can’t sync',
    options: 'Options',
    label: 'Options for {{model}}',
    title: '{{model}} can’t sync',
    message:
      'This model shares its readings only with its maker’s own app. You can still keep them in Wellnear.',
    manualHint: 'Type in what the meter shows',
    import: 'Import from another app',
    importHint: 'Use a CSV file from the maker’s app',
  },
  unpair: {
    label: 'Unpair {{model}}',
    title: 'Unpair {{model}}?',
    message: 'Its readings stay in your history, and you can pair it again at any time.',
    confirm: 'Unpair',
    done: '{{model}} unpaired',
  },
  sync: {
    start: 'Sync now',
    label: 'Sync now, {{model}}',
    connecting: 'Connecting…',
    connectingHint: 'Keep the meter turned on and close by.',
    waiting: 'Take your measurement now',
    waitingHint: 'The result appears here as soon as your meter sends it.',
    progressLabel: 'Sync progress',
    progress: 'Reading {{receivedText}} of {{totalText}}',
    receiving: 'Receiving readings…',
    receivedCount: '{{countText}} so far. Keep the meter close.',
    keepClose: 'Keep it close',
  },
  result: {
    added_zero: 'No new readings',
    added_one: '1 reading added',
    added_other: '{{countText}} readings added',
    alreadyImported: '{{countText}} already imported',
    skipped: '{{countText}} skipped',
    skippedTitle: 'Skipped',
    hi: 'HI (too high to measure)',
    lo: 'LO (too low to measure)',
    futureRecord: '{{value}} · dated in the future ({{time, midSentence}})',
  },
  skipReasons: {
    out_of_range_one: '1 value out of range',
    out_of_range_other: '{{countText}} values out of range',
    control_solution_one: '1 control test',
    control_solution_other: '{{countText}} control tests',
    other_analyte_one: '1 test that isn’t glucose',
    other_analyte_other: '{{countText}} tests that aren’t glucose',
    failed_measurement_one: '1 failed measurement',
    failed_measurement_other: '{{countText}} failed measurements',
    other_user_one: '1 reading of another user',
    other_user_other: '{{countText}} readings of another user',
    missing_time_one: '1 reading without a time',
    missing_time_other: '{{countText}} readings without a time',
    unreadable_one: '1 reading that arrived damaged',
    unreadable_other: '{{countText}} readings that arrived damaged',
  },
  clock: {
    wrong: 'Your meter’s clock seems wrong',
    fast: 'Your meter’s clock is {{duration}} fast',
    slow: 'Your meter’s clock is {{duration}} slow',
    hint: 'Set the date and time on the meter. Older readings may show the wrong time.',
  },
  guidance: {
    hiTitle: 'Your blood sugar may be very high',
    retest: 'Your meter showed HI. Wash and dry your hands, then test again with a new strip.',
    callDoctor: 'If it shows HI again, call your doctor now.',
    callEmergency:
      'Call emergency services if you are vomiting, short of breath, confused or very drowsy.',
    relativesNotTold:
      'If you share with relatives, they haven’t been told: HI and LO aren’t saved as readings.',
  },
  errors: {
    permission_denied: {
      title: 'Bluetooth wasn’t allowed',
      message: 'Allow it in your phone’s settings, then try again.',
    },
    bluetooth_off: { title: 'Bluetooth was turned off', message: 'Try again once it is on.' },
    bluetooth_unsupported: {
      title: 'This phone can’t connect to meters',
      message: 'You can still type in readings.',
    },
    location_off: {
      title: 'Turn on Location',
      message: 'This phone can look for Bluetooth meters only while Location is on.',
    },
    connection_failed: {
      title: 'Your meter is out of reach',
      message: 'Turn it on, hold it near your phone and try again.',
    },
    bonding_failed: {
      title: 'The meter didn’t accept your phone',
      message:
        'Try again and accept the pairing request. If none appears, first remove the meter in your phone’s Bluetooth settings.',
    },
    disconnected: {
      title: 'The connection was lost',
      message: 'Keep the meter close and try again to finish.',
    },
    timeout: {
      title: 'Your meter stopped answering',
      message: 'Turn it off and on, then try again.',
    },
    cancelled: { title: 'Sync stopped', message: 'Sync again whenever you’re ready.' },
    invalid_frame: {
      title: 'The signal was too poor',
      message: 'Hold the meter closer to your phone and try again.',
    },
    unsupported_model: {
      title: 'This meter can’t sync',
      message: 'You can type in its readings or import them from its maker’s app.',
    },
    operation_failed: {
      title: 'Bluetooth had a problem',
      message: 'Turn Bluetooth off and on, then try again.',
    },
  },
} as const;
