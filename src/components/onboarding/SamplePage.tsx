import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';

import { DraftPreview } from './DraftPreview';
import { OnboardingPage } from './OnboardingPage';
import { useI18n } from '../../contexts/i18n';
import { useDrafts } from '../../hooks/useDrafts';
import { openAssistant } from '../../stores/assistant';
import { Button } from '../ui/Button';
import { TextField } from '../ui/TextField';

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
  return (
    <OnboardingPage name="sample" illustration={illustration}>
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
