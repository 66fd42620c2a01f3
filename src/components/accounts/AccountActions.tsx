import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ValuationSheet } from './ValuationSheet';
import { type ColorName, RADIUS, SPACING } from '../../constants/theme';
import { useI18n } from '../../contexts/i18n';
import type { AccountBalance } from '../../domain/netWorth';
import { useAccountActions } from '../../hooks/useAccountActions';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { IconBadge } from '../ui/IconBadge';
import { navigateBack } from '../ui/navigateBack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface ActionProps {
  icon: LucideIcon;
  color: ColorName;
  label: string;
  onPress(): void;
}

function Action({ icon, color, label, onPress }: ActionProps): ReactNode {
  const isNarrow = useIsNarrow();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.action, isNarrow ? styles.inlineAction : styles.stackedAction]}
    >
      <IconBadge icon={icon} color={color} size={isNarrow ? 40 : 52} shape="square" />
      <Text variant="captionStrong" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

export function AccountActions(props: AccountBalance): ReactNode {
  const { account, balance } = props;
  const { t } = useI18n();
  const [isValuationSheetOpen, setIsValuationSheetOpen] = useState(false);
  const actions = useAccountActions(props, navigateBack);
  const isActive = account.status === 'active';
  const transferParams = { type: 'transfer', accountId: account.id };
  return (
    <View style={styles.row}>
      {isActive && (
        <Action
          icon={ArrowLeftRight}
          color="primary"
          label={t('accounts.detail.transfer')}
          onPress={() => router.navigate({ pathname: '/transaction', params: transferParams })}
        />
      )}
      <Action
        icon={RefreshCw}
        color="violet"
        label={t(
          account.kind === 'investment'
            ? 'accounts.detail.updateValue'
            : 'accounts.detail.correctBalance',
        )}
        onPress={() => setIsValuationSheetOpen(true)}
      />
      <Action
        icon={isActive ? Archive : ArchiveRestore}
        color="warning"
        label={t(isActive ? 'accounts.detail.archive' : 'accounts.detail.unarchive')}
        onPress={isActive ? actions.requestArchive : actions.unarchiveAccount}
      />
      <Action
        icon={Trash}
        color="error"
        label={t('common.delete')}
        onPress={actions.requestDeletion}
      />
      <ValuationSheet
        isOpen={isValuationSheetOpen}
        onClose={() => setIsValuationSheetOpen(false)}
        account={account}
        value={balance}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  action: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  stackedAction: { flexBasis: '25%', gap: SPACING.xs },
  inlineAction: {
    minWidth: '50%',
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
});
