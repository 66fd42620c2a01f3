import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { DraftPreview } from './DraftPreview';
import { OnboardingPage } from './OnboardingPage';
import { useI18n } from '../../contexts/i18n';
import { useDrafts } from '../../hooks/useDrafts';
import { openAssistant } from '../../stores/assistant';
import { Button } from '../ui/Button';
import { Chip, ChipRow } from '../ui/Chip';
import { TextField } from '../ui/TextField';

const EXAMPLE_NAMES = ['twoItems', 'income', 'dated'] as const;

/** Runs a sample phrase through the real parser. Only the assistant's Save button can record it. */
export function SamplePage({ onFinish }: { onFinish(): void }): ReactNode {
  const { t } = useI18n();
  const { phrase, drafts, setPhrase } = useDrafts(t('assistant.examples.dated'));

  function reviewPhrase(): void {
    onFinish();
    openAssistant(phrase);
  }

  const illustration = (
    <>
      <TextField
        label={t('assistant.phraseLabel')}
        isLabelHidden
        icon={Pencil}
        placeholder={t('assistant.placeholder', { example: t('assistant.examples.expense') })}
        value={phrase}
        onChangeText={setPhrase}
        returnKeyType="done"
      />
      <DraftPreview drafts={drafts} />
    </>
  );
  const examples = (
    <ChipRow style={styles.examples}>
      {EXAMPLE_NAMES.map((name) => t(`assistant.examples.${name}`)).map((example) => (
        <Chip
          key={example}
          label={example}
          tone={example === phrase ? 'selected' : 'neutral'}
          onPress={() => setPhrase(example)}
        />
      ))}
    </ChipRow>
  );
  return (
    <OnboardingPage name="sample" illustration={illustration} accessory={examples}>
      <Button label={t('onboarding.sample.finish')} onPress={onFinish} />
      <Button
        variant="link"
        label={t('onboarding.sample.review')}
        isDisabled={drafts.length === 0}
        onPress={reviewPhrase}
      />
    </OnboardingPage>
  );
}

const styles = StyleSheet.create({
  examples: { justifyContent: 'center' },
});
