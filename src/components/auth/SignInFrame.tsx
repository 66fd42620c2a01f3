import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MIN_TARGET_SIZE, SPACING } from '../../constants/theme';
import { useI18n } from '../../contexts/i18n';
import { BrandScreen } from '../ui/BrandScreen';
import { IconButton } from '../ui/IconButton';
import { Logo } from '../ui/Logo';
import { Text } from '../ui/Text';

/** On a shorter screen, the brand row would push the field under the keyboard. */
const MIN_HEIGHT_FOR_BRAND = 700;

interface SignInFrameProps {
  title: string;
  message: ReactNode;
  onBack?(): void;
  children: ReactNode;
}

export function SignInFrame({ title, message, onBack, children }: SignInFrameProps): ReactNode {
  const { t } = useI18n();
  const hasBrand = useWindowDimensions().height >= MIN_HEIGHT_FOR_BRAND;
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
      {hasBrand && (
        <View style={styles.brand}>
          <Logo size={44} />
          <Text variant="title" color="onGradient">
            {t('common.appName')}
          </Text>
        </View>
      )}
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
  header: { gap: SPACING.xxl },
  buttonRow: { height: MIN_TARGET_SIZE },
  brand: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingBottom: SPACING.sm },
  texts: { gap: SPACING.sm },
});
