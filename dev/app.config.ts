import 'tsx/cjs';

import {createAppConfig} from '../app.config';

export default {...createAppConfig('..'), platforms: ['ios', 'android', 'web']};
