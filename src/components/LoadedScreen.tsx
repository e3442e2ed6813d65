import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Loadable } from '../stores/useLiveQuery';
import { EmptyState } from './EmptyState';
import { Loaded } from './Loaded';
import { Screen } from './Screen';

interface LoadedScreenProps<T> {
  title: string;
  /** Null when the record no longer exists. */
  from: Loadable<T | null>;
  children(data: T): ReactNode;
}

/** Stands in for a screen, with a way back, while its record is loading, has failed to load or is gone. */
export function LoadedScreen<T>({ title, from, children }: LoadedScreenProps<T>) {
  const { t } = useTranslation();
  if (from.status === 'ready' && from.data !== null) return children(from.data);
  return (
    <Screen title={title}>
      <Loaded from={from}>
        {() => (
          <EmptyState icon="trash-outline" title={t('common.notFound')} text={t('common.failure.gone')} />
        )}
      </Loaded>
    </Screen>
  );
}
