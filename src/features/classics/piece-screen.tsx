import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NotFoundScreen } from '@/components/not-found-screen';
import { PendingScreen } from '@/components/pending-screen';
import { getClassicPiece } from '@/content/classics';
import { useContentQuery } from '@/queries/use-content-query';

import { LinePicker } from './line-picker';

export function PieceScreen(): ReactElement {
  const { t } = useTranslation('classics');
  const { pieceId } = useLocalSearchParams<{ pieceId: string }>();
  const query = useContentQuery(['classicPiece', pieceId], (database) =>
    getClassicPiece(database, pieceId),
  );
  if (query.data) return <LinePicker key={pieceId} piece={query.data} />;
  if (query.isSuccess) return <NotFoundScreen />;
  return <PendingScreen query={query} title={t('title')} />;
}
