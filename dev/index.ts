import '@expo/metro-runtime';

import {createElement} from 'react';

import {registerApp} from '@/registerApp';

import {DevMenu} from './menu/DevMenu';
import {SampleDataSection} from './menu/SampleDataSection';
import {createDevServices} from './services/createDevServices';

registerApp(
  createDevServices(),
  createElement(DevMenu, null, createElement(SampleDataSection)),
);
