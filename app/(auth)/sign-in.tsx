import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { CodeStep } from '../../src/components/auth/CodeStep';
import { EmailStep } from '../../src/components/auth/EmailStep';
import { FirstSyncStep } from '../../src/components/auth/FirstSyncStep';
import { useSignIn } from '../../src/hooks/useSignIn';
import { useSession } from '../../src/stores/session';
import { useSettings } from '../../src/stores/settings';

function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Also removes Welcome from the stack. */
function leaveWelcome(): void {
  if (router.canDismiss()) router.dismissAll();
  router.replace('/');
}

export default function SignInScreen(): ReactNode {
  const form = useSignIn();
  const isSignedIn = useSession((session) => session.status === 'signedIn');
  const [isFirstRun] = useState(() => !useSettings.getState().isWelcomeDone);

  if (isSignedIn) return <FirstSyncStep onDone={isFirstRun ? leaveWelcome : goBack} />;
  if (form.step === 'code') return <CodeStep key={form.sentCount} form={form} />;
  return <EmailStep form={form} onBack={goBack} />;
}
