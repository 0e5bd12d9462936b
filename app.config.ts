// Lets this file import other TypeScript.
import 'tsx/cjs';

import { createAppConfig } from './config/app-config';
import { readVariant } from './config/variant';

export default createAppConfig(readVariant(process.env), process.env);
