import '@expo/metro-runtime';

import {registerApp} from '@/registerApp';

import {createDevServices} from './services/createDevServices';

registerApp(createDevServices());
