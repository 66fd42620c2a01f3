import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import PencilOff from 'lucide-react-native/icons/pencil-off';
import { useRef } from 'react';

import { useI18n } from '../contexts/i18n';
import type { Translate } from '../i18n/translate';
import { showDialog } from '../stores/dialog';

/** Resolves with whether the user agreed to lose what they entered. */
export async function confirmDiscard(t: Translate): Promise<boolean> {
  const actionId = await showDialog({
    icon: PencilOff,
    color: 'warning',
    title: t('common.unsavedChanges.title'),
    message: t('common.unsavedChanges.message'),
    actions: [{ id: 'discard', label: t('common.discard'), variant: 'destructive' }],
    cancelLabel: t('common.unsavedChanges.keepEditing'),
  });
  return actionId === 'discard';
}

/**
 * Asks before the screen closes with unsaved changes, by button, swipe or back button.
 * Call the returned function after a save, before navigating away.
 */
export function useDiscardConfirmation(hasChanges: boolean): () => void {
  const { t } = useI18n();
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);
  usePreventRemove(hasChanges, async ({ data }) => {
    if (isLeavingAllowed.current || (await confirmDiscard(t))) navigation.dispatch(data.action);
  });
  return () => {
    isLeavingAllowed.current = true;
  };
}
