export const account = {
  profile: 'Profile',
  editProfile: 'Edit profile',
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutMessage: 'You’ll need a new e-mail code to sign in again.',
} as const;
