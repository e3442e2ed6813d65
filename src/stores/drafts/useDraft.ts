import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useApp } from '../appCore';
import { createDraftStore, type DraftState } from './draftStore';

/** Keeps a draft open, and current, for as long as its screen is. */
export function useDraft(documentId: string): Omit<DraftState, 'follow'> {
  const app = useApp();
  const store = useMemo(() => createDraftStore(app, documentId), [app, documentId]);
  const { follow, ...state } = useStore(store);
  useEffect(follow, [follow]);
  return state;
}
