import { readFileSync, statSync } from 'node:fs';
import * as v from 'valibot';

const FOLDER = 'dist/native';

export const LIMIT_MB = 4.75;

const metadataSchema = v.object({
  fileMetadata: v.object({
    android: v.object({ bundle: v.string(), assets: v.array(v.object({ path: v.string() })) }),
  }),
});

const megabytes = (path: string) => statSync(`${FOLDER}/${path}`).size / 1e6;

/** The Android part of the last `npm run export:native`, in MB. Its source maps do not ship. */
export function androidSize(): { bytecode: number; assets: number } {
  const metadata: unknown = JSON.parse(readFileSync(`${FOLDER}/metadata.json`, 'utf8'));
  const { android } = v.parse(metadataSchema, metadata).fileMetadata;
  return {
    bytecode: megabytes(android.bundle),
    assets: android.assets.reduce((sum, { path }) => sum + megabytes(path), 0),
  };
}
