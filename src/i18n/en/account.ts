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
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutMessage: 'You’ll need a new e-mail code to sign in again.',
  signOutUnsent_one:
    '1 reading hasn’t been uploaded. It stays only on this phone until you sign in here again.',
  signOutUnsent_other:
    '{{count}} readings haven’t been uploaded. They stay only on this phone until you sign in here again.',
} as const;
