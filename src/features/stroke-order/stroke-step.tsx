import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { StrokeProgress } from '@/components/stroke-progress';
import type { StrokeData } from '@/content/stroke-data';
import { EM_UNITS } from '@/sheet/glyph';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';

export const STEP_WIDTH = 68;
const PICTURE_SIZE = 44;

interface StrokeStepProps {
  strokeData: StrokeData;
  strokeIndex: number;
  isCurrent: boolean;
  onSelect?: (strokeIndex: number) => void;
}

/** The character up to stroke `strokeIndex`, above that stroke's name, or else its number. */
export const StrokeStep = memo(function StrokeStep({
  strokeData: { strokes, strokeNames },
  strokeIndex,
  isCurrent,
  onSelect,
}: StrokeStepProps): ReactElement {
  const { t } = useTranslation('strokeOrder');
  const number = strokeIndex + 1;
  const strokeName = strokeNames[strokeIndex];
  const name = strokeName ? t(`strokeName.${strokeName}`) : undefined;
  const label = name === undefined ? t('step', { number }) : t('namedStep', { number, name });
  const colorClasses = isCurrent ? 'border-accent bg-accentMuted' : 'border-background';
  const content = (
    <View
      className={`grow items-center gap-0.5 rounded-xl border px-0.5 py-1 ${colorClasses}`}
      style={{ width: STEP_WIDTH }}
    >
      <Svg width={PICTURE_SIZE} height={PICTURE_SIZE} viewBox={`0 0 ${EM_UNITS} ${EM_UNITS}`}>
        <StrokeProgress strokes={strokes} strokeIndex={strokeIndex} />
      </Svg>
      <Text size="footnote" tone={isCurrent ? 'accent' : 'textMuted'} className="text-center">
        {name ?? label}
      </Text>
    </View>
  );
  return onSelect ? (
    <Touchable label={label} onPress={() => onSelect(strokeIndex)}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={label}>
      {content}
    </View>
  );
});
