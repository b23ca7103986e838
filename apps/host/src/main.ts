// `npm start`
import { DATA_DIR, WEB_DIR } from './checkout';
import { exitWithMessage } from './serve';
import { serveShop } from './serveShop';

serveShop(WEB_DIR, DATA_DIR).catch(exitWithMessage);
