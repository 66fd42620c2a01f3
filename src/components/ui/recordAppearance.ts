import type { LucideIcon } from 'lucide-react-native';
import Banknote from 'lucide-react-native/icons/banknote';
import ChartLine from 'lucide-react-native/icons/chart-line';
import CreditCard from 'lucide-react-native/icons/credit-card';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import House from 'lucide-react-native/icons/house';
import Landmark from 'lucide-react-native/icons/landmark';
import ReceiptText from 'lucide-react-native/icons/receipt-text';

import type { ColorName } from '../../constants/theme';
import type { AccountKind, Category } from '../../domain/records';

export const ACCOUNT_KIND_APPEARANCE: Record<AccountKind, { icon: LucideIcon; color: ColorName }> =
  {
    cash: { icon: Banknote, color: 'income' },
    bank: { icon: Landmark, color: 'primary' },
    investment: { icon: ChartLine, color: 'violet' },
    otherAsset: { icon: House, color: 'blue' },
    credit: { icon: CreditCard, color: 'error' },
    loan: { icon: HandCoins, color: 'orange' },
    otherLiability: { icon: ReceiptText, color: 'warning' },
  };

const EXPENSE_COLORS = ['violet', 'orange', 'lime', 'blue'] as const;

/** Derived from the id's last digits, so that a category has one color on every phone. */
export function getCategoryColor({ id, type }: Pick<Category, 'id' | 'type'>): ColorName {
  if (type === 'income') return 'income';
  return EXPENSE_COLORS[parseInt(id.slice(-2), 16) % EXPENSE_COLORS.length] ?? 'violet';
}
