import Shuffle from 'lucide-react-native/icons/shuffle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { createNumbersPreset } from '@/sheet/parse/presets';
import { Button } from '@/ui/button';
import { Text } from '@/ui/text';

import { getRandomPreset } from './list-sections';
import type { SectionProps } from './section-props';

export function ProblemsSection({ sheet, onChange }: SectionProps): ReactElement | null {
  const { t } = useTranslation('editor');
  const preset = getRandomPreset(sheet.content);
  if (!preset) return null;
  return (
    <>
      <Button
        variant="secondary"
        icon={Shuffle}
        label={t('newProblems')}
        onPress={() => onChange({ content: createNumbersPreset(preset, Math.random) })}
      />
      <Text size="caption" tone="textMuted" className="pt-1 text-center">
        {t('newProblemsHint')}
      </Text>
    </>
  );
}
