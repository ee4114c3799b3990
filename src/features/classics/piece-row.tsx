import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ScriptText } from '@/components/script-text';
import { getAttribution, getClassicTitle } from '@/content/classic-content';
import type { ClassicPiece } from '@/content/classics';
import { LinkRow } from '@/ui/link-row';
import { Text } from '@/ui/text';

import { getExcerpt } from './get-excerpt';

interface PieceRowProps {
  piece: ClassicPiece;
  searchText: string;
}

export function PieceRow({ piece, searchText }: PieceRowProps): ReactElement {
  const title = getClassicTitle(piece);
  const attribution = getAttribution(piece);
  return (
    <LinkRow
      label={`${title}, ${attribution}`}
      onPress={() => router.navigate(`/classics/piece/${piece.id}`)}
    >
      <View className="gap-1.5 py-1">
        <ScriptText text={title} size={21} />
        <View className="flex-row gap-2">
          <Text size="caption" tone="accent">
            {attribution}
          </Text>
          <Text size="caption" tone="textMuted" numberOfLines={1} className="flex-1">
            {getExcerpt(piece.lines, searchText)}
          </Text>
        </View>
      </View>
    </LinkRow>
  );
}
