import { useCallback, useEffect, useState } from 'react';
import type { Services } from '../services/services';
import type { AppCore } from './appCore';
import { openApp, startBackgroundWork } from './startApp';
import type { Loadable } from './useLiveQuery';

export function useRunningApp(services: Services): Loadable<AppCore> {
  const [app, setApp] = useState<Loadable<AppCore>>({ status: 'loading' });

  const open = useCallback(async () => {
    try {
      setApp({ status: 'ready', data: await openApp(services) });
    } catch (error) {
      setApp({ status: 'failed', error, retry: open });
    }
  }, [services]);

  useEffect(() => void open(), [open]);
  useEffect(() => (app.status === 'ready' ? startBackgroundWork(app.data) : undefined), [app]);

  return app;
}
