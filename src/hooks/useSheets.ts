import { useState } from 'react';

interface Sheets<Name> {
  openSheet(name: Name): void;
  getSheetProps(name: Name): { isOpen: boolean; onClose(): void };
}

/** The state of a component's named sheets, of which at most one is open. */
export function useSheets<Name extends string>(): Sheets<Name> {
  const [openName, setOpenName] = useState<Name | null>(null);
  return {
    openSheet: setOpenName,
    getSheetProps: (name) => ({ isOpen: openName === name, onClose: () => setOpenName(null) }),
  };
}
