import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactNode } from 'react';

import { useI18n } from '../../contexts/i18n';
import { FatalErrorScreen } from '../root/FatalErrorScreen';

export function RecoveryScreen({ onRetry }: { onRetry(): void }): ReactNode {
  const { t } = useI18n();
  return (
    <FatalErrorScreen
      icon={LifeBuoy}
      title={t('auth.recovery.title')}
      message={t('auth.recovery.message')}
      onRetry={onRetry}
    />
  );
}
