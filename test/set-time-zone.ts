import { runInThisContext } from 'node:vm';

// A test file sees a copy of `process.env`. Only an assignment to the original changes `Date`.
const hostEnvironment: NodeJS.ProcessEnv = runInThisContext('process.env');
const initialTimeZone = hostEnvironment.TZ;

/** Sets the local time zone to the IANA zone `timeZone`. Pair it with `afterEach(resetTimeZone)`. */
export function setTimeZone(timeZone: string) {
  hostEnvironment.TZ = timeZone;
}

export function resetTimeZone() {
  if (initialTimeZone === undefined) delete hostEnvironment.TZ;
  else hostEnvironment.TZ = initialTimeZone;
}
