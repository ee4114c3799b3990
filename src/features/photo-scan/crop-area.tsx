import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';

import type { CropRegion, PickedImage } from '@/services/services';
import { useLayoutSize } from '@/ui/use-layout-size';

import { fitSize } from './crop-geometry';
import { CropOverlay, OVERLAY_MARGIN } from './crop-overlay';

interface CropAreaProps {
  image: PickedImage;
  region: CropRegion;
  isEnabled: boolean;
  onChange: (region: CropRegion) => void;
}

/** Shows `image` as large as the free space allows, under a `CropOverlay`. */
export function CropArea({ image, ...overlayProps }: CropAreaProps): ReactElement {
  const { t } = useTranslation('photoScan');
  const { width, height, onLayout } = useLayoutSize();
  const imageSize = fitSize(image.aspectRatio, {
    width: width - 2 * OVERLAY_MARGIN,
    height: height - 2 * OVERLAY_MARGIN,
  });
  // The side margins keep the handles away from the system's edge gestures.
  return (
    <View
      testID="crop-area"
      onLayout={onLayout}
      className="mx-3 flex-1 items-center justify-center"
    >
      {imageSize.width > 0 && (
        <View style={{ padding: OVERLAY_MARGIN }}>
          <Image
            accessible
            aria-label={t('photo')}
            source={{ uri: image.imageUri }}
            resizeMode="stretch"
            resizeMethod="resize"
            style={imageSize}
          />
          <CropOverlay imageSize={imageSize} {...overlayProps} />
        </View>
      )}
    </View>
  );
}
