import { filterAsync, union } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { ImageSource } from '@/services/services';
import { useServices } from '@/services/services-context';

export const IMAGE_SOURCES: readonly ImageSource[] = ['camera', 'library'];

interface DeniedSources {
  deniedSources: readonly ImageSource[];
  setSourceDenied: (source: ImageSource, isDenied: boolean) => void;
}

/** Checks the permissions on mount, and whenever the app returns to the foreground. */
export function useDeniedSources(): DeniedSources {
  const { imagePicker } = useServices();
  const [deniedSources, setDeniedSources] = useState<readonly ImageSource[]>([]);

  useEffect(() => {
    function checkPermissions(): void {
      // After a failed check, `pickImage` still reports a denial.
      filterAsync(IMAGE_SOURCES, (source) => imagePicker.isPermissionDenied(source)).then(
        setDeniedSources,
        console.warn,
      );
    }
    checkPermissions();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') checkPermissions();
    });
    return (): void => subscription.remove();
  }, [imagePicker]);

  function setSourceDenied(source: ImageSource, isDenied: boolean): void {
    setDeniedSources((sources) =>
      isDenied ? union(sources, [source]) : sources.filter((other) => other !== source),
    );
  }
  return { deniedSources, setSourceDenied };
}
