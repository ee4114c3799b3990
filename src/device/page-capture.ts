import { strToU8 } from 'fflate';
import { captureRef } from 'react-native-view-shot';

import type { PageCapture } from '@/services/services';

export const pageCapture: PageCapture = {
  async capturePng(view) {
    const base64 = await captureRef(view, {
      format: 'png',
      // A `tmpfile` result would be written outside the directories that the app can clean up.
      result: 'base64',
      // The default iOS method reports success with a blank image for a view of this size.
      useRenderInContext: true,
    });
    const isLatin1 = true;
    return strToU8(atob(base64), isLatin1);
  },
};
