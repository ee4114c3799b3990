import { QueryClient } from '@tanstack/react-query';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // Every query reads a local database, so airplane mode must not pause it.
        networkMode: 'always',
        // Only this app writes to the databases, and each write invalidates its queries.
        staleTime: Infinity,
        retry: false,
        // Comparing pages of outlines deeply costs more than rendering them.
        structuralSharing: false,
      },
      mutations: { networkMode: 'always' },
    },
  });
}
