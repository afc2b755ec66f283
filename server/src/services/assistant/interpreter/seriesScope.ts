import { SERIES_SCOPE, SINGLE_SCOPE } from '../vocabulary/changes';
import { compilePattern } from '../vocabulary/terms';
import type { Extraction } from './text';

const SCOPE = compilePattern` ?\b(?:(?<series>${SERIES_SCOPE})|${SINGLE_SCOPE})\b`;

/** Extracts whether a change includes the later occurrences. Undefined when `text` does not say. */
export function extractSeriesScope(text: string): Extraction<boolean | undefined> {
  const match = SCOPE.exec(text);
  return {
    value: match ? match.groups?.series !== undefined : undefined,
    remainder: text.replace(SCOPE, ''),
  };
}
