import { useEffect, useRef, useState } from 'react';

import { useLocalDataChoice } from './useLocalDataChoice';
import { useSessionAction } from './useSessionAction';
import { useI18n } from '../contexts/i18n';
import { useServices } from '../contexts/services';
import { useSessionManager } from '../contexts/sessionManager';
import { type ApiFailure, getApiFailure } from '../services/api/apiError';
import { playSuccessHaptic } from '../services/haptics';
import { useSession } from '../stores/session';
import { updateSettings } from '../stores/settings';

/** Catches only obvious typos; the server validates the address. */
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

export type SignInFailure = ApiFailure | { kind: 'deviceError' };

export interface SignInForm {
  step: 'email' | 'code';
  /** As typed. */
  emailText: string;
  email: string;
  /** The number of codes sent, which restarts the resend timer. */
  sentCount: number;
  failure: SignInFailure | null;
  isSending: boolean;
  isVerifying: boolean;
  setEmailText(text: string): void;
  clearFailure(): void;
  sendCode(): void;
  verifyCode(code: string): void;
  returnToEmail(): void;
}

/** The email and code steps. No local record changes until manager.signIn runs. */
export function useSignIn(): SignInForm {
  const { language } = useI18n();
  const { api } = useServices();
  const manager = useSessionManager();
  const chooseLocalData = useLocalDataChoice();
  const [step, setStep] = useState<SignInForm['step']>('email');
  const [emailText, setEmailText] = useState(() => useSession.getState().email ?? '');
  const [sentCount, setSentCount] = useState(0);
  const [failure, setFailure] = useState<SignInFailure | null>(null);
  const email = emailText.trim().toLowerCase();

  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => void (isMounted.current = false);
  }, []);

  const clearFailure = () => setFailure(null);
  const showFailure = (error: unknown) =>
    setFailure(getApiFailure(error) ?? { kind: 'deviceError' });

  function returnToEmail(): void {
    clearFailure();
    setStep('email');
  }

  const sending = useSessionAction(async () => {
    if (!EMAIL_PATTERN.test(email)) return setFailure({ kind: 'invalidRequest' });
    clearFailure();
    await api.requestCode(email, language);
    setSentCount((count) => count + 1);
    setStep('code');
  }, showFailure);

  const verification = useSessionAction(async (code: string) => {
    clearFailure();
    const credentials = { ...(await api.verifyCode(email, code)), email };
    const choice = isMounted.current ? await chooseLocalData(credentials) : null;
    if (choice === null) {
      api.revokeToken(credentials.token).catch(() => undefined);
      return returnToEmail();
    }
    updateSettings({ isSyncEnabled: true });
    await manager.signIn(credentials, choice);
    updateSettings({ isWelcomeDone: true });
    playSuccessHaptic();
  }, showFailure);

  return {
    step,
    emailText,
    email,
    sentCount,
    failure,
    isSending: sending.isPending,
    isVerifying: verification.isPending,
    setEmailText,
    clearFailure,
    sendCode: () => sending.startAction(),
    verifyCode: verification.startAction,
    returnToEmail,
  };
}
