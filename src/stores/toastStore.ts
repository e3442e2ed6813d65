import { createStore } from 'zustand';
import type { AppCore } from './appCore';
import { describeFailure } from './describeFailure';

export interface Toast {
  message: string;
  isFailure?: boolean;
  /** Offered as "Geri al". */
  undo?: () => Promise<unknown>;
}

interface ToastState {
  toast: Toast | null;
  /** Of the screen in front, whose buttons a toast must not cover. */
  footerHeight: number;
}

export function createToastStore() {
  return createStore<ToastState>(() => ({ toast: null, footerHeight: 0 }));
}

export function showToast(app: AppCore, toast: Toast | null): void {
  app.store(createToastStore).setState({ toast });
}

export function reportFailure(app: AppCore, error: unknown): void {
  app.services.haptics.error();
  showToast(app, { message: describeFailure(error), isFailure: true });
}
