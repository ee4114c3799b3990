import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';

import type { CropRegion } from '@/services/services';

import type { Size } from '@/ui/use-layout-size';
import { CornerBracket, CORNERS } from './corner-bracket';
import { HANDLE_SIZE, moveCorner, moveRegion, type Translation } from './crop-geometry';

/** Android delivers no touch outside a parent, so the overlay exceeds the image by this much. */
export const OVERLAY_MARGIN = HANDLE_SIZE / 2;
const BRACKET_INSET = HANDLE_SIZE / 2 - 4;

interface CropOverlayProps {
  /** The displayed size of the image, in points. */
  imageSize: Size;
  region: CropRegion;
  isEnabled: boolean;
  /** Called once, at the end of a drag. */
  onChange: (region: CropRegion) => void;
}

/** Dims the image outside `region`, and lets the user drag the region and its corners. */
export function CropOverlay({
  imageSize,
  region,
  isEnabled,
  onChange,
}: CropOverlayProps): ReactElement {
  const [draggedRegion, setDraggedRegion] = useState<CropRegion | null>(null);
  const displayedRegion = draggedRegion ?? region;
  const { left, top, right, bottom } = displayedRegion;
  const { width, height } = imageSize;

  function createDragGesture(getRegion: (translation: Translation) => CropRegion): PanGesture {
    return Gesture.Pan()
      .enabled(isEnabled)
      .runOnJS(true)
      .minDistance(0)
      .onUpdate((event) => setDraggedRegion(getRegion(event)))
      .onEnd((event) => onChange(getRegion(event)))
      .onFinalize(() => setDraggedRegion(null));
  }

  return (
    <View aria-hidden className="absolute inset-0">
      <GestureDetector
        gesture={createDragGesture((translation) => moveRegion(region, translation, imageSize))}
      >
        <View
          collapsable={false}
          className="absolute border-black/50"
          style={{
            ...imageSize,
            left: OVERLAY_MARGIN,
            top: OVERLAY_MARGIN,
            borderLeftWidth: left * width,
            borderTopWidth: top * height,
            borderRightWidth: (1 - right) * width,
            borderBottomWidth: (1 - bottom) * height,
          }}
        >
          <View className="flex-1 border border-white" />
        </View>
      </GestureDetector>
      {CORNERS.map((corner) => {
        const handleId = `crop-handle:${corner.verticalEdge}-${corner.horizontalEdge}`;
        const gesture = createDragGesture((translation) =>
          moveCorner(region, corner, translation, imageSize),
        );
        return (
          <GestureDetector key={handleId} gesture={gesture.withTestId(handleId)}>
            <View
              testID={handleId}
              collapsable={false}
              className="absolute"
              style={{
                width: HANDLE_SIZE,
                height: HANDLE_SIZE,
                left: displayedRegion[corner.horizontalEdge] * width,
                top: displayedRegion[corner.verticalEdge] * height,
              }}
            >
              <CornerBracket corner={corner} inset={BRACKET_INSET} />
            </View>
          </GestureDetector>
        );
      })}
    </View>
  );
}
