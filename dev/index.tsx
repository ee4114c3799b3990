import '@expo/metro-runtime';

import { registerApp } from '@/shell/register-app';

import { createPreviewServices } from './preview-services';

// A phone has one bundle, but Metro serves a browser each dynamic import as a separate request.
// A context module adds the PDF writer to the main bundle without evaluating it.
require.context('../src/render/pdf', false, /pdf-writer\.ts$/);

registerApp(createPreviewServices());
