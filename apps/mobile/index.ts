import { registerRootComponent } from 'expo';

import { App } from './src/App';
import { whenReadyToDraw } from './src/device/firstDraw';
import { keepOnDevice } from './src/device/storage/keepOnDevice';
import { connectEarly } from './src/store/connection';

connectEarly();
keepOnDevice();
whenReadyToDraw(() => registerRootComponent(App));
