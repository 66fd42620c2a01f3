import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { type I18n, useI18n } from '../../contexts/i18n';
import { useTheme } from '../../contexts/theme';
import { useSyncStatus } from '../../stores/syncStatus';
import type { SyncStatus } from '../../sync/engine';
import { Text } from '../ui/Text';

const JUST_NOW_MS = 60_000;

const ICONS: Record<SyncStatus['phase'], LucideIcon> = {
  stopped: CloudOff,
  syncing: RefreshCw,
  synced: CloudCheck,
  offline: CloudOff,
  failed: CloudAlert,
  recordLimitReached: CloudAlert,
};

function describeStatus({ t, formatPercent }: I18n, status: SyncStatus, count: number): string {
  if (status.phase === 'syncing') {
    if (!status.progress) return t('auth.sync.syncing');
    const { direction, doneCount, totalCount } = status.progress;
    return t(`auth.sync.${direction}`, {
      percent: formatPercent(doneCount / Math.max(totalCount, 1)),
    });
  }
  const label = t(`auth.sync.${status.phase}`);
  return count === 0 ? label : `${label} · ${t('auth.sync.waiting', { count })}`;
}

/** Whether less than JUST_NOW_MS has passed since status was reported. */
function useIsRecent(status: SyncStatus): boolean {
  const [oldStatus, setOldStatus] = useState<SyncStatus>();
  useEffect(() => {
    if (status.phase !== 'synced') return;
    const timer = setTimeout(
      () => setOldStatus(status),
      status.completedAt + JUST_NOW_MS - Date.now(),
    );
    return () => clearTimeout(timer);
  }, [status]);
  return status !== oldStatus;
}

export function SyncStatusLine({ waitingCount }: { waitingCount: number }): ReactNode {
  const i18n = useI18n();
  const { colors } = useTheme();
  const status = useSyncStatus();
  const isJustSynced = useIsRecent(status) && status.phase === 'synced' && waitingCount === 0;
  const Icon = ICONS[status.phase];
  return (
    <View style={styles.line}>
      <View style={styles.icon}>
        <Icon size={15} color={colors.onGradient} />
      </View>
      <Text variant="caption" color="onGradient" style={styles.text}>
        {isJustSynced
          ? i18n.t('auth.sync.syncedJustNow')
          : describeStatus(i18n, status, waitingCount)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: 6 },
  icon: { paddingTop: 2 },
  text: { flexShrink: 1 },
});
