export const SAMPLE_RATE = 16_000;
/** 30 ms, the frame length of the voice activity detector. */
export const FRAME_SAMPLE_COUNT = 480;

export function toSampleCount(seconds: number): number {
  return Math.round(seconds * SAMPLE_RATE);
}

export function toFrameCount(seconds: number): number {
  return Math.round(toSampleCount(seconds) / FRAME_SAMPLE_COUNT);
}

export function getRootMeanSquare(samples: Float32Array): number {
  return Math.sqrt(samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length);
}

/** Returns views of `length` samples, `step` apart. A shorter remainder is left out. */
export function splitSamples(samples: Float32Array, length: number, step = length): Float32Array[] {
  const count = Math.floor((samples.length - length) / step) + 1;
  return Array.from({ length: count }, (_, index) =>
    samples.subarray(index * step, index * step + length),
  );
}

export function concatSamples(chunks: Float32Array[]): Float32Array {
  const samples = new Float32Array(chunks.reduce((length, chunk) => length + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    samples.set(chunk, offset);
    offset += chunk.length;
  }
  return samples;
}
