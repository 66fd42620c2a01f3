import { router } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Repeat from 'lucide-react-native/icons/repeat';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { RuleRow } from './RuleRow';
import { SPACING } from '../../constants/theme';
import { useI18n } from '../../contexts/i18n';
import { useTheme } from '../../contexts/theme';
import { useToday } from '../../contexts/today';
import { restoreRecord } from '../../db/records';
import {
  deleteRecurringRule,
  pauseRecurringRule,
  resumeRecurringRule,
  setRecurringRuleEnd,
} from '../../db/recurringRules';
import type { LocalDate } from '../../domain/dates';
import type { RuleOverview } from '../../domain/recurrence';
import { useLedgerMutation } from '../../hooks/useLedger';
import { useUndoableDelete } from '../../hooks/useUndoableDelete';
import { showDialog } from '../../stores/dialog';
import { DateSheet } from '../pickers/DateSheet';
import { FieldRow } from '../ui/FieldRow';
import { Sheet, type SheetProps } from '../ui/Sheet';

interface RuleSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  overview: RuleOverview;
}

/** The actions that apply to a rule in its current state. */
export function RuleSheet({ overview, isOpen, onClose }: RuleSheetProps): ReactNode {
  const { t, formatDate } = useI18n();
  const { colors } = useTheme();
  const today = useToday();
  const { rule, state, isAccountUnavailable } = overview;
  const { id } = rule;
  const [isEndSheetOpen, setIsEndSheetOpen] = useState(false);
  const pause = useLedgerMutation(pauseRecurringRule);
  const resumption = useLedgerMutation(resumeRecurringRule);
  const endChange = useLedgerMutation((session, endDate: LocalDate | null) =>
    setRecurringRuleEnd(session, id, endDate),
  );
  const deletion = useUndoableDelete(
    deleteRecurringRule,
    (session, ruleId) => restoreRecord(session, 'recurringRule', ruleId),
    t('recurring.deleted'),
  );

  const getActionProps = (
    name: 'edit' | 'pause' | 'resume' | 'end' | 'removeEnd' | 'delete',
    runAction: () => void,
  ) => ({
    title: t(`recurring.${name}`),
    subtitle: t(`recurring.${name}Hint`),
    hasChevron: false,
    onPress() {
      onClose();
      runAction();
    },
  });

  async function endRule(endDate: LocalDate): Promise<void> {
    if (endDate < today) {
      const actionId = await showDialog({
        icon: CalendarX,
        color: 'error',
        title: t('recurring.confirmEnd.title', { date: formatDate(endDate, 'long') }),
        message: t('recurring.confirmEnd.message'),
        actions: [{ id: 'end', label: t('recurring.end'), variant: 'destructive' }],
      });
      if (actionId === null) return;
    }
    endChange.mutate(endDate);
  }

  return (
    <>
      <Sheet isOpen={isOpen} onClose={onClose} title={t('recurring.title')} isTitleHidden>
        <View style={styles.rows}>
          <RuleRow overview={overview} />
          <View style={[styles.divider, { backgroundColor: colors.outline }]} />
          {state !== 'ended' && (
            <FieldRow
              icon={Pencil}
              {...getActionProps('edit', () =>
                router.navigate({ pathname: '/recurring-editor', params: { id } }),
              )}
            />
          )}
          {state === 'active' && (
            <FieldRow
              icon={Pause}
              color="warning"
              {...getActionProps('pause', () => pause.mutate(id))}
            />
          )}
          {state === 'paused' && !isAccountUnavailable && (
            <FieldRow
              icon={Play}
              color="income"
              {...getActionProps('resume', () => resumption.mutate(id))}
            />
          )}
          <FieldRow
            icon={CalendarX}
            color="orange"
            {...getActionProps('end', () => setIsEndSheetOpen(true))}
          />
          {rule.endDate !== null && (
            <FieldRow
              icon={Repeat}
              color="income"
              {...getActionProps('removeEnd', () => endChange.mutate(null))}
            />
          )}
          {state === 'ended' && (
            <FieldRow
              icon={Trash}
              color="error"
              titleColor="error"
              {...getActionProps('delete', () => deletion.mutate(id))}
            />
          )}
        </View>
      </Sheet>
      <DateSheet
        isOpen={isEndSheetOpen}
        onClose={() => setIsEndSheetOpen(false)}
        title={t('recurring.lastDay')}
        date={rule.endDate ?? today}
        onSelect={endRule}
      />
    </>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -SPACING.lg, gap: SPACING.xs },
  divider: { height: 1, marginHorizontal: SPACING.lg, marginBottom: SPACING.xs },
});
