import type { SignInFailure } from '../../hooks/useSignIn';
import type { Translate } from '../../i18n/translate';

function describeRateLimit(t: Translate, retryAfterSeconds: number): string {
  const minuteCount = Math.ceil(retryAfterSeconds / 60);
  return minuteCount <= 60
    ? t('auth.errors.rateLimited', { count: minuteCount })
    : t('auth.errors.rateLimitedHours', { count: Math.ceil(minuteCount / 60) });
}

export function describeSignInFailure(t: Translate, failure: SignInFailure): string {
  switch (failure.kind) {
    case 'wrongCode':
    case 'expiredCode':
    case 'timeout':
    case 'offline':
      return t(`auth.errors.${failure.kind}`);
    case 'invalidResponse':
      return t('auth.errors.offline');
    case 'rateLimited':
      return describeRateLimit(t, failure.retryAfterSeconds);
    case 'invalidRequest':
      return t('auth.errors.invalidEmail');
    case 'deviceError':
      return t('auth.errors.device');
    default:
      return t('auth.errors.server');
  }
}
