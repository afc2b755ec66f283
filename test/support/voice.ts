import { resolveProjectPath } from '@alcove/dev/paths';
import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

export function getRecordingPath(name: string): string {
  return resolveProjectPath(`test/recordings/${name}.wav`);
}

/** Returns a function that lists the state of every microphone track opened from now on. */
export async function spyOnMicrophone(wall: Page): Promise<() => Promise<string[]>> {
  const tracksHandle = await wall.evaluateHandle(() => {
    const tracks: MediaStreamTrack[] = [];
    const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = async (constraints) => {
      const stream = await getUserMedia(constraints);
      tracks.push(...stream.getTracks());
      return stream;
    };
    return tracks;
  });
  return () => tracksHandle.evaluate((tracks) => tracks.map(({ readyState }) => readyState));
}

/** Replaces the microphone with one that plays recordings on request, so that a test can take turns. */
export async function installScriptedMicrophone(wall: Page) {
  const inputHandle = await wall.evaluateHandle(() => {
    const context = new AudioContext({ latencyHint: 'playback' });
    const input = context.createGain();
    navigator.mediaDevices.getUserMedia = async () => {
      const destination = context.createMediaStreamDestination();
      input.connect(destination);
      return destination.stream;
    };
    return input;
  });

  return async function playRecording(name: string): Promise<void> {
    await inputHandle.evaluate(
      async (input, wav) => {
        const buffer = await input.context.decodeAudioData(wav.buffer);
        const source = new AudioBufferSourceNode(input.context, { buffer });
        source.connect(input);
        source.start();
        await new Promise((resolve) => (source.onended = resolve));
      },
      new Uint8Array(await readFile(getRecordingPath(name))),
    );
  };
}

/** Offers a remote and a local voice. Returns a function that lists the voice of each utterance. */
export async function installVoices(wall: Page): Promise<() => Promise<string[]>> {
  const namesHandle = await wall.evaluateHandle(() => {
    const voiceNames: string[] = [];
    Object.assign(globalThis, { SpeechSynthesisUtterance: class {} });
    Object.assign(speechSynthesis, {
      getVoices: () => [
        { name: 'remote', lang: 'en-US', localService: false },
        { name: 'local', lang: 'en-GB', localService: true },
      ],
      speak(utterance) {
        voiceNames.push(utterance.voice.name);
        utterance.onend();
      },
    });
    return voiceNames;
  });
  return () => namesHandle.jsonValue();
}

/** Returns a function that lists the `processLocally` value of each recognition that started. */
export async function installDictation(
  wall: Page,
  options: { transcript: string; supportsLocal: boolean },
) {
  const startsHandle = await wall.evaluateHandle(({ transcript, supportsLocal }) => {
    const starts: boolean[] = [];
    class SpeechRecognition {
      static available = async () => 'available';
      start() {
        starts.push(this.processLocally);
        this.onstart();
      }
      stop() {
        this.onresult({ results: [{ item: () => ({ transcript }) }] });
        this.onend();
      }
      abort() {}
    }
    if (supportsLocal) SpeechRecognition.prototype.processLocally = false;
    Object.assign(globalThis, { SpeechRecognition });
    return starts;
  }, options);
  return () => startsHandle.jsonValue();
}
