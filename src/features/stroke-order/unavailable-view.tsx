import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PracticeStrip } from '@/components/practice-strip';
import { useHanGlyphs } from '@/queries/use-han-glyphs';
import { Button } from '@/ui/button';
import { ScrollContent } from '@/ui/scroll-content';
import { StatusView } from '@/ui/status-view';
import { Text } from '@/ui/text';

import { useMakeSheet } from './use-make-sheet';

interface UnavailableViewProps {
  character: string;
  /** A further button. */
  children?: ReactNode;
}

/** Shown for a character without stroke data, which can still go on a sheet. */
export function UnavailableView({ character, children }: UnavailableViewProps): ReactElement {
  const { t } = useTranslation('strokeOrder');
  const makeSheet = useMakeSheet();
  const isGlyphMissing = useHanGlyphs(character)?.has(character) === false;
  return (
    <ScrollContent>
      <StatusView
        illustration={
          isGlyphMissing ? (
            <Text size="display">{character}</Text>
          ) : (
            <PracticeStrip character={character} />
          )
        }
        title={t('unavailable')}
      >
        <Button label={t('makeSheet')} onPress={() => makeSheet(character)} />
        {children}
      </StatusView>
    </ScrollContent>
  );
}
