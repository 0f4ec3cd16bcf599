import { runApp } from './src/app/run-app';
import { createCommonServices } from './src/services/common-services';
import { serverUrl } from './src/services/server-url';

runApp({ ...createCommonServices(serverUrl) });
