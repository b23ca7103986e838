import { registerRootComponent } from 'expo';

import { App } from './src/App';
import { keepOnDevice } from './src/device/storage/keepOnDevice';
import { connectEarly } from './src/store/connection';

connectEarly();
keepOnDevice();
registerRootComponent(App);
