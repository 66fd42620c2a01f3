import DatabaseZap from 'lucide-react-native/icons/database-zap';
import type { ReactNode } from 'react';

import { FatalErrorScreen } from './FatalErrorScreen';
import { useI18n } from '../../contexts/i18n';

export function DatabaseErrorScreen({ onRetry }: { onRetry(): void }): ReactNode {
  const { t } = useI18n();
  return (
    <FatalErrorScreen
      icon={DatabaseZap}
      color="error"
      title={t('common.errors.databaseTitle')}
      message={t('common.errors.databaseMessage')}
      onRetry={onRetry}
    />
  );
}
