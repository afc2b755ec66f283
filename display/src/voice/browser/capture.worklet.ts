import { concatSamples, FRAME_SAMPLE_COUNT } from '../engine/audio';

// TypeScript's DOM library lacks the globals of an audio worklet.
declare const AudioWorkletProcessor: new () => { readonly port: MessagePort };
declare function registerProcessor(name: string, processor: typeof AudioWorkletProcessor): void;

/** Regroups the audio thread's blocks of 128 samples into the recogniser's frames. */
class CaptureProcessor extends AudioWorkletProcessor {
  private samples: Float32Array = new Float32Array();

  process([channels = []]: Float32Array[][]): boolean {
    this.samples = concatSamples([this.samples, ...channels]);
    if (this.samples.length >= FRAME_SAMPLE_COUNT) {
      this.port.postMessage(this.samples.slice(0, FRAME_SAMPLE_COUNT));
      this.samples = this.samples.subarray(FRAME_SAMPLE_COUNT);
    }
    return true;
  }
}

registerProcessor('capture', CaptureProcessor);
