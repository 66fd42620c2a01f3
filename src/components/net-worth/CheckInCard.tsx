import { router } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';

import { useI18n } from '../../contexts/i18n';
import { Card } from '../ui/Card';
import { IconBadge } from '../ui/IconBadge';
import { ListRow } from '../ui/ListRow';

export function CheckInCard(): ReactNode {
  const { t } = useI18n();
  return (
    <Card>
      <ListRow
        leading={<IconBadge shape="square" icon={ListChecks} />}
        title={t('netWorth.checkIn.title')}
        subtitle={t('netWorth.checkIn.subtitle')}
        hasChevron
        onPress={() => router.push('/check-in')}
      />
    </Card>
  );
}
