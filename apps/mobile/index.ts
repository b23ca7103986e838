import { registerRootComponent } from 'expo';

import { App } from './src/App';
import { keepOnDevice } from './src/device/keepOnDevice';

keepOnDevice();
registerRootComponent(App);
