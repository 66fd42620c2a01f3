import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useI18n } from '../../contexts/i18n';
import { useToday } from '../../contexts/today';
import { dismissBackupReminder, isBackupReminderDue } from '../../db/backupReminder';
import { useLedgerMutation, useLedgerQuery } from '../../hooks/useLedger';
import { useSession } from '../../stores/session';
import { Card } from '../ui/Card';
import { FieldRow } from '../ui/FieldRow';
import { IconButton } from '../ui/IconButton';

/** For a guest, whose only copy is on this phone. Renders nothing when no reminder is due. */
export function BackupReminder(): ReactNode {
  const { t } = useI18n();
  const today = useToday();
  const isGuest = useSession((session) => session.status === 'guest');
  const query = useLedgerQuery(
    ['backupReminder', today],
    (session) => isBackupReminderDue(session, today),
    { isEnabled: isGuest },
  );
  const dismissal = useLedgerMutation(dismissBackupReminder);
  if (!isGuest || !query.data) return null;
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <FieldRow
          icon={ArchiveRestore}
          color="income"
          title={t('backup.reminder.title')}
          subtitle={t('backup.reminder.text')}
          hasChevron={false}
          onPress={() => router.navigate('/backup')}
        />
      </View>
      <IconButton
        variant="plain"
        icon={X}
        label={t('backup.reminder.dismiss')}
        onPress={() => dismissal.mutate(today)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
  row: { flex: 1 },
});
