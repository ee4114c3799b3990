import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const CONTENT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'content');
export const PACKAGES_DIRECTORY = path.join(PROJECT_DIRECTORY, 'node_modules');
export const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'generated');
export const DATABASE_PATH = path.join(OUTPUT_DIRECTORY, 'content.db');
