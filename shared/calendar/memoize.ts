const MAX_ENTRY_COUNT = 20_000;

/** Caches a pure function of one primitive. The cache is emptied when full, which bounds memory. */
export function memoize<Input extends string | number, Output>(compute: (input: Input) => Output) {
  const outputs = new Map<Input, Output>();
  return (input: Input): Output => {
    let output = outputs.get(input);
    if (output === undefined) {
      if (outputs.size >= MAX_ENTRY_COUNT) outputs.clear();
      output = compute(input);
      outputs.set(input, output);
    }
    return output;
  };
}
