import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useI18n } from '../../contexts/i18n';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ProgressBar } from '../ui/ProgressBar';
import { ScreenFooter, ScreenScrollView } from '../ui/Screen';
import { Text } from '../ui/Text';

interface ImportProgressProps {
  title: string;
  fraction: number;
  onCancel(): void;
}

export function ImportProgress({ title, fraction, onCancel }: ImportProgressProps): ReactNode {
  const { t, formatPercent } = useI18n();
  return (
    <>
      <ScreenScrollView>
        <EmptyState icon={FileSpreadsheet} title={title} message={t('csv.progress.message')}>
          <View style={styles.progress}>
            <ProgressBar label={title} fraction={fraction} />
            <Text aria-hidden variant="figure" color="secondaryText" align="center">
              {formatPercent(fraction)}
            </Text>
          </View>
        </EmptyState>
      </ScreenScrollView>
      <ScreenFooter>
        <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({ progress: { alignSelf: 'stretch', gap: SPACING.md } });
