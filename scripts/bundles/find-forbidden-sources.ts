const DEVELOPMENT_SOURCE_PATTERN = /^(dev|e2e|test|scripts)\/|^src\/.*\.test\.tsx?$/;
const PACKAGE_NAME_PATTERN = /.*node_modules\/((?:@[^/]+\/)?[^/]+)/;
const FORBIDDEN_PACKAGE_PATTERNS = [
  /analytics|telemetry|amplitude|bugsnag|datadog|firebase|mixpanel|posthog|sentry/,
  /^expo-(insights|observe)$/,
  /^expo-updates$|code-push/,
  /webfontloader|google-font-?loader|typekit/,
];

function isForbiddenSource(source: string): boolean {
  const packageName = PACKAGE_NAME_PATTERN.exec(source)?.[1];
  if (packageName === undefined) return DEVELOPMENT_SOURCE_PATTERN.test(source.replace(/^\//, ''));
  return FORBIDDEN_PACKAGE_PATTERNS.some((pattern) => pattern.test(packageName));
}

/**
 * Returns the development code and the analytics, update and remote-font packages in `sources`,
 * which are source map paths relative to the project root.
 */
export function findForbiddenSources(sources: readonly string[]): string[] {
  return sources.filter(isForbiddenSource);
}
