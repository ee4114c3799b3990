import { createContext, use } from 'react';

import type { ContentDatabase } from '@/content/content-database';
import type { UserDatabase } from '@/storage/user-database';

export interface OpenDatabases {
  contentDatabase: ContentDatabase;
  userDatabase: UserDatabase;
}

export const DatabasesContext = createContext<OpenDatabases | null>(null);

export function useDatabases(): OpenDatabases {
  const databases = use(DatabasesContext);
  if (!databases) throw new Error('useDatabases was called outside DatabasesContext');
  return databases;
}
