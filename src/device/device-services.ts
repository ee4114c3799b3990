import type { Services } from '@/services/services';

import { createDatabases } from './databases';
import { files } from './files';
import { imagePicker } from './image-picker';
import { pageCapture } from './page-capture';
import { printer } from './printer';
import { system } from './system';
import { textRecognizer } from './text-recognizer';
import contentManifest from '../../generated/content-manifest.json';
import contentAssetId from '../../generated/content.db';

export function createDeviceServices(): Services {
  return {
    databases: createDatabases({ assetId: contentAssetId, hash: contentManifest.hash }),
    textRecognizer,
    imagePicker,
    files,
    printer,
    pageCapture,
    system,
    clock: { getNow: () => new Date() },
  };
}
