import '@/lib/dates/intlPolyfills';

import {registerApp} from '@/registerApp';
import {createProductionServices} from '@/services/createProductionServices';

registerApp(createProductionServices());
