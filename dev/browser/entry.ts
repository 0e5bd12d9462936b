import 'expo-router/entry';

import { mountPanel } from '../panel/mount-panel';
import { interceptBackendRequests } from './backend-trouble';
import { controls } from './controls';

window.skykeptDev = controls;
interceptBackendRequests();
mountPanel();
