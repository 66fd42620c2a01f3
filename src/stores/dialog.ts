import type { LucideIcon } from 'lucide-react-native';
import { create } from 'zustand';

import type { ColorName } from '../constants/theme';

export interface DialogRequest<ActionId extends string = string> {
  icon: LucideIcon;
  color?: ColorName;
  title: string;
  message: string;
  actions: { id: ActionId; label: string; variant?: 'primary' | 'secondary' | 'destructive' }[];
  /** Defaults to "Cancel". */
  cancelLabel?: string;
}

interface OpenDialog extends DialogRequest {
  resolve: (actionId: string | null) => void;
}

export const useDialog = create<{ dialog: OpenDialog | null }>(() => ({ dialog: null }));

export function closeDialog(actionId: string | null): void {
  const { dialog } = useDialog.getState();
  useDialog.setState({ dialog: null });
  dialog?.resolve(actionId);
}

/** Resolves with the id of the chosen action, or null when the user cancels. */
export function showDialog<ActionId extends string>(
  request: DialogRequest<ActionId>,
): Promise<ActionId | null> {
  closeDialog(null);
  return new Promise((resolve) => {
    useDialog.setState({
      dialog: { ...request, resolve: (actionId) => resolve(actionId as ActionId | null) },
    });
  });
}
