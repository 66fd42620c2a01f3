import ChartLine from 'lucide-react-native/icons/chart-line';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Repeat from 'lucide-react-native/icons/repeat';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Tags from 'lucide-react-native/icons/tags';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';

import { BackupDateCard } from './BackupDateCard';
import { useI18n } from '../../contexts/i18n';
import type { ValidatedBackup } from '../../domain/backup/inspect';
import { showDialog } from '../../stores/dialog';
import { Button } from '../ui/Button';
import { FieldRow } from '../ui/FieldRow';
import { ScreenFooter, ScreenScrollView } from '../ui/Screen';
import { Section } from '../ui/Section';

interface BackupReviewProps {
  backup: ValidatedBackup;
  onRestore(backup: ValidatedBackup): void;
  onCancel(): void;
}

export function BackupReview({ backup, onRestore, onCancel }: BackupReviewProps): ReactNode {
  const { t, formatDate, formatNumber } = useI18n();
  const date = formatDate(backup.date, 'long');

  async function confirmRestore(): Promise<void> {
    const actionId = await showDialog({
      icon: RotateCcw,
      color: 'error',
      title: t('backup.confirm.title'),
      message: t('backup.confirm.message', { date }),
      actions: [{ id: 'restore', label: t('backup.confirm.action'), variant: 'destructive' }],
    });
    if (actionId === 'restore') onRestore(backup);
  }

  return (
    <>
      <ScreenScrollView>
        <BackupDateCard label={t('backup.contents.date')} value={date} />
        <Section title={t('backup.contents.title')}>
          <FieldRow
            icon={ListChecks}
            color="blue"
            title={t('backup.contents.transactions')}
            value={formatNumber(backup.transactionCount)}
          />
          <FieldRow
            icon={Wallet}
            title={t('common.tabs.accounts')}
            value={formatNumber(backup.accountCount)}
          />
          <FieldRow
            icon={ChartLine}
            color="violet"
            title={t('backup.contents.valuations')}
            value={formatNumber(backup.valuationCount)}
          />
          <FieldRow
            icon={Tags}
            color="orange"
            title={t('categories.title')}
            value={formatNumber(backup.categoryCount)}
          />
          <FieldRow
            icon={Repeat}
            color="lime"
            title={t('recurring.title')}
            value={formatNumber(backup.recurringRuleCount)}
          />
        </Section>
      </ScreenScrollView>
      <ScreenFooter>
        <Button label={t('backup.restore.action')} onPress={confirmRestore} />
        <Button variant="quiet" label={t('common.cancel')} onPress={onCancel} />
      </ScreenFooter>
    </>
  );
}
