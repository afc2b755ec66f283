import { SAMPLE_RATE } from '../engine/audio';
import captureWorkletUrl from './capture.worklet?worker&url';

// Echo cancellation removes the frame's own videos. The recogniser suppresses noise itself.
const CONSTRAINTS = { echoCancellation: true, noiseSuppression: false, autoGainControl: true };

/** Calls `onFrame` with each frame of audio until `signal` aborts, which closes the microphone. */
export async function openMicrophone(
  onFrame: (frame: Float32Array) => void,
  signal: AbortSignal,
): Promise<void> {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: CONSTRAINTS });
  const stopTracks = () => stream.getTracks().forEach((track) => track.stop());
  if (signal.aborted) return stopTracks();
  signal.addEventListener('abort', stopTracks);

  const context = new AudioContext({ sampleRate: SAMPLE_RATE });
  signal.addEventListener('abort', () => void context.close());
  await context.audioWorklet.addModule(captureWorkletUrl);
  const captureNode = new AudioWorkletNode(context, 'capture', {
    channelCount: 1,
    channelCountMode: 'explicit',
    numberOfOutputs: 0,
  });
  captureNode.port.onmessage = ({ data }: MessageEvent<Float32Array>) => {
    // An unplugged microphone yields silence, which must not pass for a working one.
    if (stream.active) onFrame(data);
  };
  context.createMediaStreamSource(stream).connect(captureNode);
}

/** Needs no permission and opens nothing. Browsers hide microphones from plain HTTP pages. */
export async function detectMicrophone(): Promise<boolean> {
  const devices = isSecureContext ? await navigator.mediaDevices.enumerateDevices() : [];
  return devices.some(({ kind }) => kind === 'audioinput');
}
