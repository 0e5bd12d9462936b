import 'expo-router/entry';

import { registerWidgets } from '@/widgets/register-widgets';

registerWidgets();
