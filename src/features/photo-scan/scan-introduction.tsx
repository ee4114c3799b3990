import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CharacterCells } from '@/components/character-cells';
import { ScriptText } from '@/components/script-text';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { StatusView } from '@/ui/status-view';
import { Text } from '@/ui/text';

import { CornerBracket, CORNERS } from './corner-bracket';

const SAMPLE_LINES = ['春眠不觉晓', '处处闻啼鸟', '夜来风雨声'];
const SAMPLE_TONES = ['text', 'trace'] as const;

/** A page in a viewfinder, and the practice row that its first character becomes. */
function ScanIllustration(): ReactElement {
  return (
    <View aria-hidden className="pb-7">
      <View className="p-4">
        <Card className="-rotate-2 gap-2.5 px-6 pb-8 pt-5">
          {SAMPLE_LINES.map((line) => (
            <ScriptText key={line} text={line} size={27} tone="textMuted" />
          ))}
        </Card>
        {CORNERS.map((corner, index) => (
          <CornerBracket key={index} corner={corner} inset={0} />
        ))}
      </View>
      <Card className="absolute bottom-0 rotate-2 self-center p-2">
        <CharacterCells text="春春 " cellSize={42} tones={SAMPLE_TONES} />
      </Card>
    </View>
  );
}

export function ScanIntroduction(): ReactElement {
  const { t } = useTranslation('photoScan');
  return (
    <StatusView
      illustration={<ScanIllustration />}
      title={t('start.title')}
      message={t('start.tip')}
    >
      <View className="flex-row items-center justify-center gap-1.5">
        <Icon icon={ShieldCheck} tone="success" size={16} />
        <Text size="caption" tone="success" className="shrink">
          {t('start.privacy')}
        </Text>
      </View>
    </StatusView>
  );
}
