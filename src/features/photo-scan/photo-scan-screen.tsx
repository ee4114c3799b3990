import { useNavigation } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';

import { CropStep } from './crop-step';
import { ReviewStep } from './review-step';
import type { Scan } from './scan-photo';
import { StartStep } from './start-step';
import { usePhotoPicker } from './use-photo-picker';

/** Three steps on one route: pick a photo, crop and recognise it, and review the text. */
export function PhotoScanScreen(): ReactElement {
  const navigation = useNavigation();
  const picker = usePhotoPicker();
  const { photo, setPhoto, pickPhoto } = picker;
  const [scan, setScan] = useState<Scan | null>(null);

  // iOS swipe-back would compete with a drag of the crop region.
  const hasPhoto = photo !== null;
  useEffect(() => navigation.setOptions({ gestureEnabled: !hasPhoto }), [navigation, hasPhoto]);

  if (!photo) return <StartStep picker={picker} />;
  if (scan) return <ReviewStep scan={scan} onBack={() => setScan(null)} />;
  return (
    <CropStep
      key={photo.image.imageUri}
      photo={photo}
      onChangeRegion={(region) => setPhoto({ ...photo, region })}
      onPickAgain={() => pickPhoto(photo.source)}
      onScanned={setScan}
      onBack={() => setPhoto(null)}
    />
  );
}
