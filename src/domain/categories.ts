import type { CategoryType } from './records';

interface DefaultCategory {
  id: string;
  type: CategoryType;
  /** A MaterialCommunityIcons glyph name. */
  icon: string;
}

function defineCategory(serialNumber: number, type: CategoryType, icon: string): DefaultCategory {
  const id = `e3be7106-ca7e-4000-8000-${String(serialNumber).padStart(12, '0')}`;
  return { id, type, icon };
}

/** Every phone derives the same ids, so sync never duplicates a default. Never change a number. */
export const DEFAULT_CATEGORIES = {
  food: defineCategory(1, 'expense', 'silverware-fork-knife'),
  groceries: defineCategory(2, 'expense', 'basket-outline'),
  transport: defineCategory(3, 'expense', 'car-outline'),
  housing: defineCategory(4, 'expense', 'home-outline'),
  utilities: defineCategory(5, 'expense', 'lightning-bolt-outline'),
  health: defineCategory(6, 'expense', 'heart-outline'),
  shopping: defineCategory(7, 'expense', 'shopping-outline'),
  entertainment: defineCategory(8, 'expense', 'ticket-outline'),
  travel: defineCategory(9, 'expense', 'bag-suitcase-outline'),
  education: defineCategory(10, 'expense', 'school-outline'),
  subscriptions: defineCategory(11, 'expense', 'play-box-multiple-outline'),
  insurance: defineCategory(12, 'expense', 'shield-check-outline'),
  personalCare: defineCategory(13, 'expense', 'lotion-outline'),
  family: defineCategory(14, 'expense', 'account-group-outline'),
  gifts: defineCategory(15, 'expense', 'gift-outline'),
  taxesFees: defineCategory(16, 'expense', 'receipt-text-outline'),
  other: defineCategory(17, 'expense', 'shape-outline'),
  salary: defineCategory(18, 'income', 'briefcase-outline'),
  business: defineCategory(19, 'income', 'storefront-outline'),
  investmentIncome: defineCategory(20, 'income', 'chart-line'),
  refund: defineCategory(21, 'income', 'cash-refund'),
  otherIncome: defineCategory(22, 'income', 'plus-circle-outline'),
};

export type DefaultCategoryKey = keyof typeof DEFAULT_CATEGORIES;

export const DEFAULT_CATEGORY_KEYS = Object.keys(DEFAULT_CATEGORIES) as DefaultCategoryKey[];

const KEY_BY_ID = new Map(DEFAULT_CATEGORY_KEYS.map((key) => [DEFAULT_CATEGORIES[key].id, key]));

export function findDefaultCategoryKey(categoryId: string): DefaultCategoryKey | undefined {
  return KEY_BY_ID.get(categoryId);
}

/** Returns the category that takes a transaction when nothing else matches. */
export function getFallbackCategoryId(type: CategoryType): string {
  return DEFAULT_CATEGORIES[type === 'income' ? 'otherIncome' : 'other'].id;
}

/** A fallback category cannot be archived or deleted. */
export function isFallbackCategory(categoryId: string): boolean {
  return (
    categoryId === getFallbackCategoryId('expense') ||
    categoryId === getFallbackCategoryId('income')
  );
}
