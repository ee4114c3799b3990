import TextRecognition, { TextRecognitionScript } from '@react-native-ml-kit/text-recognition';
import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

import type { TextRecognizer } from '@/services/services';

import { assembleText } from './recognition/assemble-text';
import type { RecognizedLine } from './recognition/deskew-lines';

/** The interface of modules/vision-text-recognition. */
interface VisionTextRecognitionModule {
  recognizeLines(imageUri: string): Promise<RecognizedLine[]>;
}

function recognizeWithVision(imageUri: string): Promise<RecognizedLine[]> {
  // The lookup throws on Android, so it cannot run at import.
  const vision = requireNativeModule<VisionTextRecognitionModule>('VisionTextRecognition');
  return vision.recognizeLines(imageUri);
}

async function recognizeWithMlKit(imageUri: string): Promise<RecognizedLine[]> {
  const { blocks } = await TextRecognition.recognize(imageUri, TextRecognitionScript.CHINESE);
  return blocks.flatMap((block) => block.lines);
}

export const textRecognizer: TextRecognizer = {
  async recognize(imageUri) {
    const recognizeLines = Platform.OS === 'ios' ? recognizeWithVision : recognizeWithMlKit;
    return assembleText(await recognizeLines(imageUri));
  },
};
