import Activity from 'lucide-react-native/icons/activity';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Cloud from 'lucide-react-native/icons/cloud';
import Mail from 'lucide-react-native/icons/mail';
import Mic from 'lucide-react-native/icons/mic';
import Share from 'lucide-react-native/icons/share';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useI18n } from '../../contexts/i18n';
import { Card } from '../ui/Card';
import { Explanation } from '../ui/Explanation';
import { SectionHeader } from '../ui/Section';
import { SummaryCard } from '../ui/SummaryCard';
import { Text } from '../ui/Text';

type Topic = 'voice' | 'guest' | 'rates' | 'files' | 'email' | 'cloudCopy' | 'diagnostics';

function TopicGroup({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View>
      <SectionHeader title={title} />
      <Card isPadded style={styles.group}>
        {children}
      </Card>
    </View>
  );
}

/** Must list every request that the app can make, and every other way that data leaves the phone. */
export function PrivacyStatement(): ReactNode {
  const { t } = useI18n();
  const getTexts = (topic: Topic) => ({
    title: t(`settings.privacy.${topic}.title`),
    text: t(`settings.privacy.${topic}.text`),
  });
  return (
    <>
      <SummaryCard style={styles.summary}>
        <Text variant="heading" color="onGradient">
          {t('settings.privacy.summaryTitle')}
        </Text>
        <Text color="onGradient">{t('settings.privacy.summary')}</Text>
      </SummaryCard>
      <TopicGroup title={t('settings.privacy.sections.onDevice')}>
        <Explanation icon={Mic} color="income" {...getTexts('voice')} />
        <Explanation icon={UserRound} color="income" {...getTexts('guest')} />
      </TopicGroup>
      <TopicGroup title={t('settings.privacy.sections.everyone')}>
        <Explanation icon={ArrowLeftRight} color="blue" {...getTexts('rates')} />
        <Explanation icon={Share} color="blue" {...getTexts('files')} />
        <Explanation
          icon={Smartphone}
          color="blue"
          title={t('settings.privacy.phoneBackup.title')}
          text={t(`settings.privacy.phoneBackup.${Platform.OS === 'android' ? 'android' : 'ios'}`)}
        />
      </TopicGroup>
      <TopicGroup title={t('settings.privacy.sections.signedIn')}>
        <Explanation icon={Mail} color="violet" {...getTexts('email')} />
        <Explanation icon={Cloud} color="violet" {...getTexts('cloudCopy')} />
        <Explanation icon={Activity} color="violet" {...getTexts('diagnostics')} />
      </TopicGroup>
    </>
  );
}

const styles = StyleSheet.create({ summary: { gap: SPACING.sm }, group: { gap: SPACING.lg } });
