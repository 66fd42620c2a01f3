import { router } from 'expo-router';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactNode, useState } from 'react';

import { ProfileSummary } from './ProfileSummary';
import { RejectedRecordsSheet } from './RejectedRecordsSheet';
import { SyncStatusLine } from './SyncStatusLine';
import { useI18n } from '../../contexts/i18n';
import { useSessionManager } from '../../contexts/sessionManager';
import { useTheme } from '../../contexts/theme';
import { useSyncCounts } from '../../hooks/useSyncCounts';
import { useSession } from '../../stores/session';
import { useSyncStatus } from '../../stores/syncStatus';
import { Banner } from '../ui/Banner';
import { Text } from '../ui/Text';

function openSignIn(): void {
  router.push('/sign-in');
}

function GuestCard({ ownerEmail }: { ownerEmail: string | null }): ReactNode {
  const { t } = useI18n();
  const { colors } = useTheme();
  return (
    <ProfileSummary
      avatar={<UserRound size={22} color={colors.onGradient} />}
      title={t(ownerEmail ? 'auth.profile.signedOut' : 'auth.profile.guest')}
      action={{ label: t('auth.signIn'), onPress: openSignIn }}
    >
      <Text variant="caption" color="onGradient">
        {ownerEmail
          ? t('auth.profile.signedOutMessage', { email: ownerEmail })
          : t('auth.profile.guestMessage')}
      </Text>
    </ProfileSummary>
  );
}

function UserCard({ email, isExpired }: { email: string; isExpired: boolean }): ReactNode {
  const { t } = useI18n();
  const { syncNow } = useSessionManager();
  const hasFailed = useSyncStatus(({ phase }) => phase === 'failed');
  const { waitingCount, rejectedCount, unreadableCount } = useSyncCounts();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const retryAction = hasFailed ? { label: t('common.retry'), onPress: syncNow } : undefined;
  return (
    <>
      <ProfileSummary
        avatar={
          <Text variant="heading" color="onGradient">
            {[...email][0]?.toUpperCase()}
          </Text>
        }
        title={email}
        action={isExpired ? { label: t('auth.signInAgain'), onPress: openSignIn } : retryAction}
      >
        {isExpired ? (
          <Text variant="caption" color="onGradient">
            {t('auth.profile.expired')}
          </Text>
        ) : (
          <SyncStatusLine waitingCount={waitingCount} />
        )}
      </ProfileSummary>
      {rejectedCount > 0 && (
        <>
          <Banner
            icon={CloudAlert}
            message={t('auth.rejected.banner', { count: rejectedCount })}
            action={{ label: t('auth.rejected.show'), onPress: () => setIsSheetOpen(true) }}
          />
          <RejectedRecordsSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
        </>
      )}
      {unreadableCount > 0 && (
        <Banner icon={CloudAlert} message={t('auth.sync.unreadable', { count: unreadableCount })} />
      )}
    </>
  );
}

/** A guest's invitation to sign in, or the user's email with the state of sync. */
export function ProfileCard(): ReactNode {
  const session = useSession();
  if (session.status === 'guest') return <GuestCard ownerEmail={session.email} />;
  return <UserCard email={session.email} isExpired={session.status === 'expired'} />;
}
