import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NotFoundScreen } from '@/components/not-found-screen';
import { QueryView } from '@/components/query-view';
import { getClassicPiece } from '@/content/classics';
import { useContentQuery } from '@/queries/use-content-query';
import { Screen } from '@/ui/screen';
import { ScreenHeader } from '@/ui/screen-header';

import { LinePicker } from './line-picker';

export function PieceScreen(): ReactElement {
  const { t } = useTranslation('classics');
  const { pieceId } = useLocalSearchParams<{ pieceId: string }>();
  const query = useContentQuery(['classicPiece', pieceId], (database) =>
    getClassicPiece(database, pieceId),
  );
  if (query.data) return <LinePicker key={pieceId} piece={query.data} />;
  if (query.isSuccess) return <NotFoundScreen />;
  return (
    <Screen header={<ScreenHeader title={t('title')} />}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
