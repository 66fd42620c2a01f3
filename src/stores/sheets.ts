import { create } from 'zustand';

/** The ids of the open sheets, topmost last. A screen reader reaches only the topmost layer. */
export const useOpenSheets = create<{ ids: string[] }>(() => ({ ids: [] }));

/** Returns the function that unregisters the sheet. */
export function registerOpenSheet(id: string): () => void {
  useOpenSheets.setState(({ ids }) => ({ ids: [...ids, id] }));
  return () => useOpenSheets.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
}
