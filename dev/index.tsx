import '@expo/metro-runtime';

import { registerApp } from '@/shell/register-app';

import { createPreviewServices } from './preview-services';

registerApp(createPreviewServices());
