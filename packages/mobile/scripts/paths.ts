// The directories that the scripts work in.
import path from 'node:path';

export const MOBILE_DIRECTORY = path.resolve(__dirname, '..');
export const REPOSITORY_DIRECTORY = path.resolve(MOBILE_DIRECTORY, '../..');
