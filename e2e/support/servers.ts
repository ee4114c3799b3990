/** PREVIEW_PORT names a running dev server, which then serves every test its development bundle. */
export const usesRunningServer = process.env.PREVIEW_PORT !== undefined;
export const DEV_PORT = Number(process.env.PREVIEW_PORT ?? 8099);
export const PRODUCTION_PORT = 8098;
/** Allows for Metro's first build of a bundle. */
export const BUNDLE_TIMEOUT_MS = 600_000;
