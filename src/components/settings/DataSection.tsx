import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { useI18n } from '../../contexts/i18n';
import { useTheme } from '../../contexts/theme';
import { useCsvExport } from '../../hooks/useCsvExport';
import { useTrackFeature } from '../../hooks/useTrackFeature';
import { CloudRows } from '../auth/CloudRows';
import { FieldRow } from '../ui/FieldRow';
import { Section } from '../ui/Section';

export function DataSection(): ReactNode {
  const { t } = useI18n();
  const { colors } = useTheme();
  const trackFeature = useTrackFeature();
  const csvExport = useCsvExport();
  return (
    <Section title={t('settings.sections.data')}>
      <CloudRows />
      <FieldRow
        icon={ArchiveRestore}
        color="income"
        title={t('backup.title')}
        onPress={() => router.navigate('/backup')}
      />
      <FieldRow
        icon={Download}
        color="violet"
        title={t('settings.importCsv')}
        onPress={() => router.navigate('/import')}
      />
      <FieldRow
        icon={Share}
        title={t('settings.exportCsv')}
        onPress={
          csvExport.isPending
            ? undefined
            : () => csvExport.mutate(undefined, { onSuccess: () => trackFeature('csvExport') })
        }
        trailing={
          csvExport.isPending && (
            <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
          )
        }
      />
    </Section>
  );
}
