import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './app/App';
import { personalDevices } from './services/devices/personal';
import { terminalDevices } from './services/devices/terminal';

const devices = { ...personalDevices, ...terminalDevices };

registerRootComponent(() => createElement(App, { devices }));
