import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CharacterCells } from '@/components/character-cells';
import { ScriptText } from '@/components/script-text';
import type { ClassicCollection } from '@/content/classics';
import type { CollectionId } from '@/content/content-enums';
import { LinkRow } from '@/ui/link-row';
import { Text } from '@/ui/text';

/** `name` and `line` are drawn in regular script, and so are Chinese in every language. */
const COVERS = {
  tang: { name: '唐诗', line: '床前明月光，疑是地上霜', countKey: 'poemCount' },
  song: { name: '宋词宋诗', line: '明月几时有？把酒问青天', countKey: 'poemCount' },
  bookOfSongs: { name: '诗经', line: '关关雎鸠，在河之洲', countKey: 'poemCount' },
  threeCharacterClassic: { name: '三字经', line: '人之初，性本善', countKey: 'partCount' },
  hundredFamilySurnames: { name: '百家姓', line: '赵钱孙李，周吴郑王', countKey: 'partCount' },
  thousandCharacterClassic: { name: '千字文', line: '天地玄黄，宇宙洪荒', countKey: 'partCount' },
  standardsForStudents: { name: '弟子规', line: '弟子规，圣人训', countKey: 'partCount' },
} as const satisfies Record<CollectionId, object>;
const INITIAL_TONES = ['accent'] as const;

export function CollectionRow({ id, pieceCount }: ClassicCollection): ReactElement {
  const { t } = useTranslation('classics');
  const { name, line, countKey } = COVERS[id];
  const translatedName = t(`collection.${id}`);
  const countText = t(countKey, { count: pieceCount });
  return (
    <LinkRow
      label={`${translatedName}, ${countText}`}
      onPress={() => router.navigate(`/classics/${id}`)}
      leading={
        <CharacterCells text={name.charAt(0)} cellSize={56} gridType="rice" tones={INITIAL_TONES} />
      }
    >
      <View className="gap-1.5 py-2 pl-0.5">
        <View className="flex-row items-end gap-2">
          <View className="shrink">
            <ScriptText text={name} size={23} />
          </View>
          <Text size="caption" tone="textMuted">
            {countText}
          </Text>
        </View>
        {translatedName !== name && <Text size="caption">{translatedName}</Text>}
        <ScriptText text={line} size={16} tone="textMuted" />
      </View>
    </LinkRow>
  );
}
