import Wallet from 'lucide-react-native/icons/wallet';
import { type ReactNode, useRef } from 'react';
import { type ScrollView, StyleSheet, View } from 'react-native';

import { DraftCard } from './DraftCard';
import { ResultScrollView } from './ResultScrollView';
import { SPACING } from '../../constants/theme';
import { useI18n } from '../../contexts/i18n';
import { useReferenceData } from '../../contexts/referenceData';
import { createAccount } from '../../db/accounts';
import { type Draft, isDraftComplete } from '../../domain/drafts';
import type { PhraseDrafts } from '../../hooks/useDrafts';
import { useLedgerMutation } from '../../hooks/useLedger';
import { useSaveDrafts } from '../../hooks/useSaveDrafts';
import { closeAssistant } from '../../stores/assistant';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

function CreateCashButton(): ReactNode {
  const { t } = useI18n();
  const { baseCurrency } = useReferenceData();
  const creation = useLedgerMutation(createAccount);
  const name = t('common.accountKinds.cash');
  return (
    <Button
      label={t('assistant.draft.createAccount', { name })}
      isLoading={creation.isPending}
      onPress={() => creation.mutate({ name, kind: 'cash', currency: baseCurrency })}
      style={styles.mainButton}
    />
  );
}

export function DraftList({
  phrase,
  isSpoken,
  drafts,
  setPhrase,
  changeDraft,
  removeDraft,
}: PhraseDrafts): ReactNode {
  const { t } = useI18n();
  const hasAccount = useReferenceData().activeAccounts.length > 0;
  const saving = useSaveDrafts();
  const scrollViewRef = useRef<ScrollView>(null);
  const shownDraftCount = useRef(drafts.length);
  const completeDrafts = (drafts as Draft[]).filter(isDraftComplete);

  function revealNewDraft(): void {
    if (drafts.length > shownDraftCount.current) scrollViewRef.current?.scrollToEnd();
    shownDraftCount.current = drafts.length;
  }

  function saveDrafts(): void {
    const source = isSpoken ? 'assistantVoice' : 'assistantText';
    saving.mutate({ drafts: completeDrafts, phrase, source }, closeAssistant);
  }

  return (
    <>
      <ResultScrollView ref={scrollViewRef} onContentSizeChange={revealNewDraft}>
        <Text role="heading" accessibilityLiveRegion="polite" variant="heading">
          {t('common.entryCount', { count: drafts.length })}
        </Text>
        {drafts.map((draft) => (
          <DraftCard
            key={draft.index}
            draft={draft}
            onChange={(changes) => changeDraft(draft.index, changes)}
            onRemove={() => removeDraft(draft.index)}
          />
        ))}
      </ResultScrollView>
      {!hasAccount && (
        <Banner icon={Wallet} tone="primary" message={t('assistant.draft.accountNeeded')} />
      )}
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          label={t('common.discard')}
          onPress={() => setPhrase('')}
          style={styles.discardButton}
        />
        {hasAccount ? (
          <Button
            label={t('common.save')}
            isDisabled={completeDrafts.length < drafts.length}
            isLoading={saving.isPending}
            onPress={saveDrafts}
            style={styles.mainButton}
          />
        ) : (
          <CreateCashButton />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  discardButton: { flexGrow: 1, flexShrink: 1 },
  mainButton: { flexGrow: 4, flexShrink: 1 },
});
