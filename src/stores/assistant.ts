import { create } from 'zustand';

interface AssistantState {
  isOpen: boolean;
  initialPhrase: string;
}

export const useAssistant = create<AssistantState>(() => ({ isOpen: false, initialPhrase: '' }));

/** Opens the assistant sheet, with phrase in its text field. Nothing is saved until the user confirms. */
export function openAssistant(phrase = ''): void {
  useAssistant.setState({ isOpen: true, initialPhrase: phrase });
}

export function closeAssistant(): void {
  useAssistant.setState({ isOpen: false });
}
