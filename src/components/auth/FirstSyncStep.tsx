import CloudOff from 'lucide-react-native/icons/cloud-off';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';

import { SignInFrame } from './SignInFrame';
import { SPACING } from '../../constants/theme';
import { useI18n } from '../../contexts/i18n';
import { useBackButton } from '../../hooks/useBackButton';
import { useSyncStatus } from '../../stores/syncStatus';
import type { SyncStatus } from '../../sync/engine';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

/** Shows the progress of the sync that follows a sign-in, and calls onDone when it completes. */
export function FirstSyncStep({ onDone }: { onDone(): void }): ReactNode {
  const { t, formatNumber } = useI18n();
  const status = useSyncStatus();
  const progress = status.phase === 'syncing' ? status.progress : undefined;
  const title = t(
    progress?.direction === 'upload' ? 'auth.firstSync.uploadTitle' : 'auth.firstSync.title',
  );
  useBackButton(true, onDone);

  const handleDone = useEffectEvent(onDone);
  useEffect(() => {
    // A queued run replaces "synced" before the next render, so this watches the store itself.
    const finishIfSynced = ({ phase }: SyncStatus) => {
      if (phase !== 'synced') return;
      unsubscribe();
      handleDone();
    };
    const unsubscribe = useSyncStatus.subscribe(finishIfSynced);
    finishIfSynced(useSyncStatus.getState());
    return unsubscribe;
  }, []);

  return (
    <SignInFrame title={title} message={t('auth.firstSync.message')}>
      {status.phase === 'syncing' || status.phase === 'synced' ? (
        <View style={styles.progress}>
          <ProgressBar
            label={title}
            fraction={progress ? progress.doneCount / Math.max(progress.totalCount, 1) : 0}
          />
          <Text variant="captionStrong" color="secondaryText">
            {progress
              ? t('auth.firstSync.count', {
                  done: formatNumber(progress.doneCount),
                  total: formatNumber(progress.totalCount),
                })
              : t('auth.sync.syncing')}
          </Text>
        </View>
      ) : (
        <Banner icon={CloudOff} message={t('auth.firstSync.interrupted')} />
      )}
      <Button variant="secondary" label={t('auth.firstSync.continue')} onPress={onDone} />
    </SignInFrame>
  );
}

const styles = StyleSheet.create({ progress: { gap: SPACING.sm, paddingVertical: SPACING.sm } });
