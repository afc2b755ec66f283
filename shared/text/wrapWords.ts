/** Breaks `text` at spaces only. A word longer than `maxLineLength` gets a line of its own. */
export function wrapWords(text: string, maxLineLength: number): string[] {
  const lines: string[] = [];
  for (const word of text.split(' ')) {
    const extendedLine = `${lines.at(-1)} ${word}`;
    if (lines.length > 0 && extendedLine.length <= maxLineLength) lines.splice(-1, 1, extendedLine);
    else lines.push(word);
  }
  return lines;
}
