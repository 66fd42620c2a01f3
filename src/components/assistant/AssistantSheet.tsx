import { type ReactNode, useState } from 'react';

import { AssistantPanel } from './AssistantPanel';
import { useI18n } from '../../contexts/i18n';
import { confirmDiscard } from '../../hooks/useDiscardConfirmation';
import { closeAssistant, useAssistant } from '../../stores/assistant';
import { Sheet } from '../ui/Sheet';

/** The one assistant sheet, which openAssistant opens. */
export function AssistantSheet(): ReactNode {
  const { t } = useI18n();
  const { isOpen, initialPhrase } = useAssistant();
  const [hasUnsavedInput, setHasUnsavedInput] = useState(false);

  async function requestClose(): Promise<void> {
    if (!hasUnsavedInput || (await confirmDiscard(t))) closeAssistant();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={requestClose}
      title={t('assistant.title')}
      isTitleHidden
      isScrollable={false}
      canSwipeToClose={!hasUnsavedInput}
    >
      <AssistantPanel initialPhrase={initialPhrase} onUnsavedInputChange={setHasUnsavedInput} />
    </Sheet>
  );
}
