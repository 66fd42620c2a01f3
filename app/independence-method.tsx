import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';

import { Banner } from '../src/components/ui/Banner';
import { Card } from '../src/components/ui/Card';
import { Screen, ScreenScrollView } from '../src/components/ui/Screen';
import { ScreenHeader } from '../src/components/ui/ScreenHeader';
import { Text } from '../src/components/ui/Text';
import { useI18n } from '../src/contexts/i18n';

const TOPICS = ['target', 'figures', 'date', 'replay', 'limits'] as const;

export default function IndependenceMethodScreen(): ReactNode {
  const { t } = useI18n();
  return (
    <Screen>
      <ScreenHeader
        overline={t('independence.title')}
        title={t('independence.method.title')}
        hasBackButton
      />
      <ScreenScrollView tabIndex={0}>
        <Banner tone="primary" icon={Info} message={t('independence.method.estimate')} />
        {TOPICS.map((topic) => (
          <Card key={topic} isPadded>
            <Text role="heading" variant="subheading">
              {t(`independence.method.${topic}.title`)}
            </Text>
            <Text color="secondaryText">{t(`independence.method.${topic}.text`)}</Text>
          </Card>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}
