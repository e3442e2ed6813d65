import type { ReactNode } from 'react';
import { createStore } from 'zustand';

export interface HostedSheet {
  id: string;
  content: ReactNode;
  onClose(): void;
  /** False while it slides away. */
  open: boolean;
}

interface SheetState {
  sheets: HostedSheet[];
  show(sheet: HostedSheet): void;
  close(id: string): void;
  remove(id: string): void;
}

export function createSheetStore() {
  return createStore<SheetState>((set) => ({
    sheets: [],
    show: (shown) =>
      set(({ sheets }) => ({
        sheets: sheets.some(({ id }) => id === shown.id)
          ? sheets.map((sheet) => (sheet.id === shown.id ? shown : sheet))
          : [...sheets, shown],
      })),
    close: (id) =>
      set(({ sheets }) => ({
        sheets: sheets.map((sheet) => (sheet.id === id ? { ...sheet, open: false } : sheet)),
      })),
    remove: (id) => set(({ sheets }) => ({ sheets: sheets.filter((sheet) => sheet.id !== id) })),
  }));
}
