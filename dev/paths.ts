import { fileURLToPath } from 'node:url';

/** Resolves `relativePath` against the repository's root. */
export function resolveProjectPath(relativePath: string): string {
  return fileURLToPath(new URL(`../${relativePath}`, import.meta.url));
}
