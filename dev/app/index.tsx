import { App } from '@prumo/frontend/app/App';
import { registerRootComponent } from 'expo';
import { personalStandIns } from './personal-stand-ins';
import { HardwarePanel, terminalStandIns } from './terminal-stand-ins';

const devices = { ...personalStandIns, ...terminalStandIns };

registerRootComponent(() => (
  <>
    <App devices={devices} />
    <HardwarePanel />
  </>
));
