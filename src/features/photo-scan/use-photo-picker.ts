import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CropRegion, ImagePickResult, ImageSource, PickedImage } from '@/services/services';
import { useServices } from '@/services/services-context';

import { FULL_REGION } from './crop-geometry';
import { useDeniedSources } from './use-denied-sources';

export interface Photo {
  source: ImageSource;
  image: PickedImage;
  region: CropRegion;
}

export interface PhotoPicker {
  photo: Photo | null;
  setPhoto: (photo: Photo | null) => void;
  pickPhoto: (source: ImageSource) => void;
  /** The source whose picker is open or still delivering its image. */
  pendingSource: ImageSource | null;
  deniedSources: readonly ImageSource[];
  errorMessage: string | null;
}

export function usePhotoPicker(): PhotoPicker {
  const { t } = useTranslation('photoScan');
  const { imagePicker } = useServices();
  const { deniedSources, setSourceDenied } = useDeniedSources();
  const [photo, setPhoto] = useState<Photo | null>(null);
  const pickMutation = useMutation({
    mutationFn: (source: ImageSource) => imagePicker.pickImage(source),
    onMutate: (source) => ({ wasDenied: deniedSources.includes(source) }),
    onSuccess: applyResult,
    onError: () => setPhoto(null),
  });

  function applyResult(result: ImagePickResult, source: ImageSource): void {
    setSourceDenied(source, result.status === 'denied');
    if (result.status === 'cancelled') return;
    setPhoto(
      result.status === 'picked' ? { source, image: result.image, region: FULL_REGION } : null,
    );
  }

  function getErrorMessage(): string | null {
    if (pickMutation.isError) return t(`pickFailed.${pickMutation.variables}`);
    if (pickMutation.data?.status !== 'denied' || deniedSources.length === 0) return null;
    // The system shows no second prompt, so the press would otherwise have no visible effect.
    return pickMutation.context?.wasDenied ? t('denied.stillDenied') : null;
  }

  return {
    photo,
    setPhoto,
    pickPhoto: (source): void => {
      if (!pickMutation.isPending) pickMutation.mutate(source);
    },
    pendingSource: pickMutation.isPending ? pickMutation.variables : null,
    deniedSources,
    errorMessage: getErrorMessage(),
  };
}
