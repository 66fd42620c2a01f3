import type { LocalDate } from '../../dates';

const DAY_DURATION_MS = 24 * 60 * 60 * 1000;
/** Bounds the search among identical items, which would otherwise be quadratic. */
const MAX_COMPARISON_COUNT = 50;

/** Holds items by key and day, and hands out each one at most once. */
export interface DayIndex<Item> {
  add(key: string, date: LocalDate, item: Item): void;
  /** Removes and returns an accepted item that is exactly dayDistance days from date. */
  take(
    key: string,
    date: LocalDate,
    dayDistance: number,
    isAccepted: (item: Item) => boolean,
  ): Item | undefined;
}

function toDayNumber(date: LocalDate): number {
  return Date.parse(date) / DAY_DURATION_MS;
}

export function createDayIndex<Item>(): DayIndex<Item> {
  const daysByKey = new Map<string, Map<number, Item[]>>();
  return {
    add(key, date, item) {
      const itemsByDay = daysByKey.get(key) ?? new Map<number, Item[]>();
      const day = toDayNumber(date);
      const items = itemsByDay.get(day) ?? [];
      items.push(item);
      daysByKey.set(key, itemsByDay.set(day, items));
    },
    take(key, date, dayDistance, isAccepted) {
      const itemsByDay = daysByKey.get(key);
      if (!itemsByDay) return undefined;
      const day = toDayNumber(date);
      for (const items of [itemsByDay.get(day - dayDistance), itemsByDay.get(day + dayDistance)]) {
        const index = items?.slice(0, MAX_COMPARISON_COUNT).findIndex(isAccepted) ?? -1;
        if (index >= 0) return items?.splice(index, 1)[0];
      }
      return undefined;
    },
  };
}
