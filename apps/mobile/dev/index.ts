import '@expo/metro-runtime';
import { runApp } from '../src/app/run-app';
import { createCommonServices } from '../src/services/common-services';
import { devServerUrl } from './server-url';

runApp({ ...createCommonServices(devServerUrl) });
