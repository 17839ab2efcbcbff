const BACKUP_NOTE = 'Copies in our backups, which expire within 30 days';

export const account = {
  profile: 'Profile',
  editProfile: 'Edit profile',
  preferences: 'Preferences',
  notifications: 'Notification settings',
  units: 'Glucose units',
  data: 'Your data',
  export: {
    title: 'Export readings as CSV',
    hint: 'Your whole history, for a spreadsheet',
    preparing: 'Preparing your file…',
    ready_one: 'Your file has 1 reading',
    ready_other: 'Your file has {{countText}} readings',
    last_one: 'Last export: 1 reading',
    last_other: 'Last export: {{countText}} readings',
    incomplete_one: 'Leaves out 1 reading that couldn’t be uploaded',
    incomplete_other: 'Leaves out {{count}} readings that couldn’t be uploaded',
  },
  deletion: {
    title: 'Delete account',
    exportFirst: 'Keep a copy first',
    removed: {
      title: 'What we delete right away',
      patient: [
        'Your profile, readings and meters, also from this phone',
        'All sharing, by you and with you',
        'Your upcoming visits. We tell the doctors they’re cancelled.',
      ],
      doctor: [
        'Your profile, photo and schedule',
        'Your access to patients’ readings',
        'Your upcoming visits. We tell the patients they’re cancelled.',
      ],
    },
    kept: {
      title: 'What stays',
      patient: [
        'Your ratings and reviews, signed “Former user”. You can remove them in Visits first.',
        'Past visits in your doctors’ schedules, without your name',
        BACKUP_NOTE,
      ],
      doctor: [
        'Past visits in your patients’ lists, with “Former user” as the doctor',
        BACKUP_NOTE,
      ],
    },
    action: 'Delete my account',
    confirmTitle: 'Delete your account for good?',
    confirmMessage: 'This deletes the account of {{email}}. It can’t be undone.',
    confirm: 'Delete for good',
    cancel: 'Keep my account',
    done: 'Your account has been deleted',
  },
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutMessage: 'You’ll need a new e-mail code to sign in again.',
  signOutUnsent_one:
    '1 reading hasn’t been uploaded. It stays only on this phone until you sign in here again.',
  signOutUnsent_other:
    '{{count}} readings haven’t been uploaded. They stay only on this phone until you sign in here again.',
} as const;
