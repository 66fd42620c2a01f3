import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NoAccountScreen } from '../src/components/editor/NoAccountScreen';
import { RuleForm } from '../src/components/recurring/RuleForm';
import { NotFoundScreen, QueryStateScreen } from '../src/components/ui/QueryState';
import { useI18n } from '../src/contexts/i18n';
import { useReferenceData } from '../src/contexts/referenceData';
import { useToday } from '../src/contexts/today';
import { createBlankTransaction } from '../src/domain/transactionForm';
import { useRecurringRules } from '../src/hooks/useRecurringRules';

function NewRuleEditor(): ReactNode {
  const { t } = useI18n();
  const today = useToday();
  const { accountById, defaultAccountId } = useReferenceData();
  const account = accountById.get(defaultAccountId ?? '');
  if (!account) return <NoAccountScreen title={t('recurring.newTitle')} />;
  return <RuleForm initial={createBlankTransaction('expense', account, today)} />;
}

function StoredRuleEditor({ id }: { id: string }): ReactNode {
  const today = useToday();
  const query = useRecurringRules();
  if (!query.data) return <QueryStateScreen query={query} />;
  const overview = query.data.find(({ rule }) => rule.id === id);
  if (!overview) return <NotFoundScreen />;
  const { rule, nextDate } = overview;
  return <RuleForm rule={rule} initial={{ ...rule, date: nextDate ?? today }} />;
}

export default function RecurringEditorScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return id === undefined ? <NewRuleEditor /> : <StoredRuleEditor id={id} />;
}
