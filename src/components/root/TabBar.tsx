import type { BottomTabBarProps } from 'expo-router/js-tabs';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Settings from 'lucide-react-native/icons/settings';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, TAB_BAR_HEIGHT } from '../../constants/theme';
import { useI18n } from '../../contexts/i18n';
import { useTheme } from '../../contexts/theme';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const TABS = [
  { routeName: 'index', icon: ListChecks, labelKey: 'common.tabs.log' },
  { routeName: 'accounts', icon: Wallet, labelKey: 'common.tabs.accounts' },
  { routeName: 'net-worth', icon: TrendingUp, labelKey: 'common.tabs.netWorth' },
  { routeName: 'settings', icon: Settings, labelKey: 'common.tabs.settings' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useI18n();
  const { colors, shadows } = useTheme();
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { backgroundColor: colors.surface, boxShadow: shadows.card, paddingBottom: insets.bottom },
      ]}
    >
      {TABS.map(({ routeName, icon: Icon, labelKey }) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        const color = isSelected ? 'primary' : 'secondaryText';
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-label={t(labelKey)}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(routeName)}
            style={styles.tab}
          >
            <Icon size={23} strokeWidth={isSelected ? 2.4 : 2} color={colors[color]} />
            <Text variant="tab" color={color} numberOfLines={1} maxFontSizeMultiplier={1.1}>
              {t(labelKey)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row' },
  tab: {
    flex: 1,
    height: TAB_BAR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
});
