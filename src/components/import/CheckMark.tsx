import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';

import { useTheme } from '../../contexts/theme';

/** The box of a row whose role is checkbox. */
export function CheckMark({ isChecked }: { isChecked: boolean }): ReactNode {
  const { colors } = useTheme();
  return isChecked ? (
    <CircleCheck size={24} color={colors.primary} />
  ) : (
    <Circle size={24} color={colors.secondaryText} />
  );
}
