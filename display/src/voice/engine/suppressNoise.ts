import FFT from 'fft.js';
import { getRootMeanSquare, splitSamples } from './audio';

const WINDOW_LENGTH = 512;
const STEP_LENGTH = WINDOW_LENGTH / 2;
const BIN_COUNT = WINDOW_LENGTH / 2 + 1;
/** The share of windows, quietest first, that is taken to hold only noise. */
const NOISE_WINDOW_SHARE = 0.25;
/** The weight of the previous window in the decision-directed SNR estimate. */
const SNR_SMOOTHING = 0.85;
/** Stronger attenuation distorts speech more than it helps the decoder. */
const MIN_GAIN = 0.2;

const fft = new FFT(WINDOW_LENGTH);
/** Applied before and after the transform, a sine window sums to one at half overlap. */
const sineWindow = Float32Array.from({ length: WINDOW_LENGTH }, (_, index) =>
  Math.sin((Math.PI * (index + 0.5)) / WINDOW_LENGTH),
);

/** Real and imaginary parts, interleaved. */
type Spectrum = Float32Array;

function toSpectrum(samples: Float32Array): Spectrum {
  const spectrum = new Float32Array(2 * WINDOW_LENGTH);
  fft.realTransform(
    spectrum,
    sineWindow.map((weight, index) => weight * (samples[index] ?? 0)),
  );
  return spectrum;
}

function getPower(spectrum: Spectrum, bin: number): number {
  return (spectrum[2 * bin] ?? 0) ** 2 + (spectrum[2 * bin + 1] ?? 0) ** 2;
}

function selectQuietest(spectra: Spectrum[]): Spectrum[] {
  return spectra
    .map((spectrum) => ({
      spectrum,
      level: getRootMeanSquare(spectrum.subarray(0, 2 * BIN_COUNT)),
    }))
    .sort((first, second) => first.level - second.level)
    .slice(0, Math.ceil(spectra.length * NOISE_WINDOW_SHARE))
    .map(({ spectrum }) => spectrum);
}

function attenuateBin(spectra: Spectrum[], bin: number, noisePower: number): void {
  let previousSnr = 0;
  for (const spectrum of spectra) {
    const observedSnr = getPower(spectrum, bin) / noisePower;
    const snr = SNR_SMOOTHING * previousSnr + (1 - SNR_SMOOTHING) * Math.max(observedSnr - 1, 0);
    const gain = Math.max(MIN_GAIN, snr / (1 + snr));
    previousSnr = gain ** 2 * observedSnr;
    spectrum[2 * bin] = gain * (spectrum[2 * bin] ?? 0);
    spectrum[2 * bin + 1] = gain * (spectrum[2 * bin + 1] ?? 0);
  }
}

/**
 * Applies a Wiener filter. The decoder's own noise removal restarts with each clip and takes
 * seconds to settle, which is longer than a wake phrase.
 */
export function suppressNoise(samples: Float32Array): Float32Array {
  const spectra = splitSamples(samples, WINDOW_LENGTH, STEP_LENGTH).map(toSpectrum);
  const noiseSpectra = selectQuietest(spectra);
  for (let bin = 0; bin < BIN_COUNT; bin++) {
    const powerSum = noiseSpectra.reduce((sum, spectrum) => sum + getPower(spectrum, bin), 0);
    attenuateBin(spectra, bin, powerSum / noiseSpectra.length + Number.EPSILON);
  }

  const output = new Float32Array(samples.length);
  const complexSamples = new Float32Array(2 * WINDOW_LENGTH);
  spectra.forEach((spectrum, windowIndex) => {
    fft.completeSpectrum(spectrum);
    fft.inverseTransform(complexSamples, spectrum);
    const target = output.subarray(windowIndex * STEP_LENGTH);
    sineWindow.forEach((weight, index) => {
      target[index] = (target[index] ?? 0) + weight * (complexSamples[2 * index] ?? 0);
    });
  });
  return output;
}
