import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { CONTENT_DIRECTORY, PACKAGES_DIRECTORY } from '../content-paths';
import { readJsonFile } from '../sources/read-json-file';

interface PackageLicence {
  name: string;
  version: string;
  licenceName: string;
  notice: string | null;
  text: string;
}

const manifestSchema = z.object({
  version: z.string(),
  license: z.string(),
  author: z
    .union([z.string(), z.object({ name: z.string() }).transform(({ name }) => name)])
    .optional(),
});

export function readPackageManifest(packageName: string): z.infer<typeof manifestSchema> {
  return readJsonFile(path.join(PACKAGES_DIRECTORY, packageName, 'package.json'), manifestSchema);
}

export function readPackageFile(packageName: string, fileName: string): string {
  return readFileSync(path.join(PACKAGES_DIRECTORY, packageName, fileName), 'utf8');
}

/** Reads `content/licences/<name>.txt`. */
export function readLicenceText(name: string): string {
  return readFileSync(path.join(CONTENT_DIRECTORY, 'licences', `${name}.txt`), 'utf8');
}

/** A package that ships no licence file gets the standard text of the licence that it declares. */
export function readPackageLicence(packageName: string): PackageLicence {
  const { version, license, author } = readPackageManifest(packageName);
  const licence = { name: packageName, version, licenceName: license };
  const fileName = readdirSync(path.join(PACKAGES_DIRECTORY, packageName))
    .sort()
    .find((name) => /^licen[cs]e/i.test(name));
  if (fileName) return { ...licence, notice: null, text: readPackageFile(packageName, fileName) };
  return {
    ...licence,
    notice: author ? `Copyright (c) ${author}` : null,
    text: readLicenceText(license),
  };
}
