import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, SPACING } from '../../constants/theme';
import { useI18n } from '../../contexts/i18n';
import { BrandScreen } from '../ui/BrandScreen';
import { IconButton } from '../ui/IconButton';
import { Logo } from '../ui/Logo';
import { Text } from '../ui/Text';

interface SignInFrameProps {
  title: string;
  message: ReactNode;
  onBack?(): void;
  children: ReactNode;
}

export function SignInFrame({ title, message, onBack, children }: SignInFrameProps): ReactNode {
  const { t } = useI18n();
  const header = (
    <View style={styles.header}>
      <View style={styles.buttonRow}>
        {onBack && (
          <IconButton
            variant="onGradient"
            icon={ChevronLeft}
            label={t('common.back')}
            onPress={onBack}
          />
        )}
      </View>
      <View style={styles.brand}>
        <Logo size={44} />
        <Text variant="title" color="onGradient">
          {t('common.appName')}
        </Text>
      </View>
    </View>
  );
  return (
    <BrandScreen header={header} growingPart="sheet">
      <View style={styles.texts}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text color="secondaryText">{message}</Text>
      </View>
      {children}
    </BrandScreen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.xxl, paddingBottom: SPACING.sm },
  buttonRow: { height: MIN_TARGET_SIZE },
  brand: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  texts: { gap: SPACING.sm },
});
