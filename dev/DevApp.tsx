import { useState } from 'react';
import { App } from '../App';
import { devServices } from './devServices';
import { DeveloperPanel } from './panel/DeveloperPanel';

export function DevApp() {
  const [launch, setLaunch] = useState(1);
  return (
    <App key={launch} services={devServices}>
      <DeveloperPanel relaunch={() => setLaunch(launch + 1)} />
    </App>
  );
}
