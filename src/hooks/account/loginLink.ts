import { useEffect, useEffectEvent } from 'react';
import { Linking } from 'react-native';
import { showErrorToast } from '../../utils/toast';
import { useOptionalUser, useSignIn } from './session';

/** Signs in when a login link opens the app, and returns whether that request is pending. */
export function useLoginLink(): boolean {
  const user = useOptionalUser();
  const signIn = useSignIn();

  const handleUrl = useEffectEvent((url: string | null) => {
    const linkToken = url?.match(/\/sign-in\/?\?token=([\w-]+)/)?.[1];
    // A link never replaces a session: it could move the user into its sender's account.
    if (linkToken !== undefined && user === undefined) {
      signIn.mutate({ link_token: linkToken }, { onError: showErrorToast });
    }
  });

  useEffect(() => {
    void Linking.getInitialURL().then((url) => handleUrl(url));
    const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
    return () => subscription.remove();
  }, []);

  return signIn.isPending;
}
