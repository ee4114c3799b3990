import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';

import { createContentDatabase } from '@/content/content-database';
import { DatabasesContext } from '@/queries/databases-context';
import { useServices } from '@/services/services-context';
import { getSettings } from '@/storage/settings';
import { openUserDatabase } from '@/storage/user-database';
import { useSettingsStore } from '@/stores/settings-store';

import { LaunchScreen } from './launch-screen';

/** Opens both databases and loads the settings before it renders `children`. */
export function DatabaseProvider({ children }: { children: ReactNode }): ReactElement {
  const { databases, files } = useServices();
  const contentQuery = useQuery({
    queryKey: ['contentDatabase'],
    queryFn: async () => createContentDatabase(await databases.openContentConnection()),
  });
  const userQuery = useQuery({
    queryKey: ['userDatabase'],
    queryFn: async () => {
      const database = await openUserDatabase(await databases.openUserConnection());
      useSettingsStore.setState(await getSettings(database));
      return database;
    },
  });

  // Android reads a file after its print or share call resolves, so exports live until a launch.
  // After a failed deletion the files stay in the cache directory, and the next launch retries.
  useEffect(() => {
    files.deleteTemporaryFiles().catch(console.warn);
  }, [files]);

  const { data: contentDatabase } = contentQuery;
  const { data: userDatabase } = userQuery;
  const openDatabases = useMemo(
    () => (contentDatabase && userDatabase ? { contentDatabase, userDatabase } : null),
    [contentDatabase, userDatabase],
  );
  if (openDatabases) return <DatabasesContext value={openDatabases}>{children}</DatabasesContext>;

  function reopenFailedDatabases(): void {
    if (contentQuery.isError) void contentQuery.refetch();
    if (userQuery.isError) void userQuery.refetch();
  }
  return (
    <LaunchScreen error={userQuery.error ?? contentQuery.error} onRetry={reopenFailedDatabases} />
  );
}
