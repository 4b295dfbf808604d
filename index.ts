// nanoid needs `crypto.getRandomValues`, which Hermes lacks.
import 'react-native-get-random-values';

import { registerApp } from '@/bootstrap/registerApp';
import { createDeviceAdapters } from '@/services/device/deviceAdapters';

registerApp(createDeviceAdapters());
