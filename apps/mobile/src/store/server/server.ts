import { createBackupStore, type ServerAddress } from '@parchi/backend';

import { hostSettings } from '../../device/hostSettings';

export const server: ServerAddress = { url: hostSettings.serverUrl, allowPlainHttp: __DEV__ };
export const backupStore = createBackupStore(server);
