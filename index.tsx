import '@expo/metro-runtime';

import { createDeviceServices } from '@/device/device-services';
import { registerApp } from '@/shell/register-app';

registerApp(createDeviceServices());
