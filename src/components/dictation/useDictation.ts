import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { writePhrases, type DictatedText, type Insertion } from '../../domain/dictation/writePhrases';
import type { RecognitionPlace } from '../../services/dictation';
import { useApp } from '../../stores/appCore';
import {
  startDictation,
  type DictationEnding,
  type RunningDictation,
} from '../../stores/dictation/dictationStore';
import { showToast } from '../../stores/toastStore';
import { useLatest } from '../useLatest';

export interface LiveDictation {
  place: RecognitionPlace;
  text: DictatedText;
}

interface DictatedField {
  /** The microphone is on. Says where the words go. */
  onStart(): Insertion;
  onText(text: string, cursorAt: number): void;
  onEnd(): void;
}

/** One field's dictation. It stops when the field's screen is left. */
export function useDictation(field: DictatedField) {
  const { t } = useTranslation();
  const app = useApp();
  const screen = useContext(NavigationContext);
  const running = useRef<RunningDictation>(null);
  const [live, setLive] = useState<LiveDictation | null>(null);
  const [ending, setEnding] = useState<DictationEnding | null>(null);
  const latestField = useLatest(field);

  useEffect(() => {
    const leave = () => running.current?.stop('leftScreen');
    const stopListening = screen?.addListener('blur', leave);
    return () => {
      stopListening?.();
      leave();
      running.current = null;
    };
  }, [screen]);

  async function start() {
    let insertion: Insertion | undefined;
    setEnding(null);
    running.current = startDictation(app, {
      onListening(place) {
        app.services.haptics.pickUp();
        insertion = latestField.current.onStart();
        setLive({ place, text: { settled: insertion.before, unfinished: '', after: insertion.after } });
      },
      onHeard(phrases) {
        // The last words of a field that has gone would land in the row that took its place in the form.
        if (!insertion || !running.current) return;
        const text = writePhrases(phrases, insertion);
        const upToCursor = text.settled + text.unfinished;
        setLive((current) => current && { ...current, text });
        latestField.current.onText(upToCursor + text.after, upToCursor.length);
      },
    });

    const how = await running.current.ended;
    setLive(null);
    setEnding(how);
    if (insertion) latestField.current.onEnd();
    if (how === 'leftScreen') showToast(app, { message: t('dictation.ended.leftScreen') });
  }

  return { live, ending, start, dismissEnding: () => setEnding(null) };
}
