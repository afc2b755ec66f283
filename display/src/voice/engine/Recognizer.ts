import createEngine, { type Endpointer } from 'soundswallower';
import { normalizePhrase, type Vocabulary } from '../phrases';
import { concatSamples, SAMPLE_RATE, toFrameCount } from './audio';
import { getConfidentText, isWakePhraseOnly } from './confidence';
import { findWakePhrase } from './findWakePhrase';
import { GrammarDecoder } from './GrammarDecoder';
import { createCommandGrammar } from './grammars';
import { COMMAND_MODE, type RecognizerEvent, type RecognizerMode } from './messages';

/** The voice activity detector reports speech about 0.3 s after it starts. */
const PRE_ROLL_FRAMES = toFrameCount(0.8);
/** In unbroken speech, these windows overlap by more than the length of the wake phrase. */
const SCAN_INTERVAL_FRAMES = toFrameCount(1.2);
const SCAN_WINDOW_FRAMES = toFrameCount(2.9);
/** Lets a speaker hesitate within a command. */
const COMMAND_PAUSE_FRAMES = toFrameCount(0.35);
const MAX_COMMAND_FRAMES = toFrameCount(10);

/**
 * Turns a stream of audio frames into events. The wake phrase switches it to command mode, so a
 * command may follow in the same breath; every other event switches it back.
 */
export class Recognizer {
  private mode: RecognizerMode = { name: 'wake' };
  private commandGrammar = createCommandGrammar({ listNames: [], items: [] });
  private frames: Float32Array[] = [];
  /** Decoded before each command: one short word is too little audio to normalise on its own. */
  private wakeSamples: Float32Array = new Float32Array();
  private undecodedSpeechFrameCount = 0;
  private pauseFrameCount = 0;
  private modeFrameCount = 0;

  private constructor(
    private readonly decoder: GrammarDecoder,
    private readonly endpointer: Endpointer,
  ) {}

  /** `modelDirectory` is a URL in a browser and a path in Node. */
  static async load(modelDirectory: string): Promise<Recognizer> {
    const engine = await createEngine();
    const endpointer = new engine.Endpointer({ samprate: SAMPLE_RATE, mode: 1, ratio: 0.7 });
    return new Recognizer(await GrammarDecoder.load(engine, modelDirectory), endpointer);
  }

  /** Leaves out the phrases that the dictionary cannot pronounce. */
  setVocabulary({ listNames, items }: Vocabulary): void {
    const selectPhrases = (texts: string[]) =>
      texts.map(normalizePhrase).filter((phrase) => this.decoder.isPronounceable(phrase));
    this.commandGrammar = createCommandGrammar({
      listNames: selectPhrases(listNames),
      items: selectPhrases(items),
    });
  }

  setMode(mode: RecognizerMode): void {
    if (mode.name === 'paused') this.discardSpeech();
    this.mode = mode;
    this.modeFrameCount = 0;
  }

  /** `frame` holds FRAME_SAMPLE_COUNT samples at SAMPLE_RATE. */
  processFrame(frame: Float32Array): RecognizerEvent | undefined {
    this.endpointer.process(frame);
    if (this.mode.name === 'paused') return undefined;

    const isSpeech = this.endpointer.get_in_speech();
    this.frames.push(frame);
    this.modeFrameCount += 1;
    this.pauseFrameCount = isSpeech ? 0 : this.pauseFrameCount + 1;
    if (isSpeech) this.undecodedSpeechFrameCount += 1;

    if (this.undecodedSpeechFrameCount > 0) {
      return this.mode.name === 'wake' ? this.scanForWakePhrase(isSpeech) : this.decodeCommand();
    }
    this.frames = this.frames.slice(-PRE_ROLL_FRAMES);
    return this.checkTimeout();
  }

  private scanForWakePhrase(isSpeechOngoing: boolean): RecognizerEvent | undefined {
    if (isSpeechOngoing && this.undecodedSpeechFrameCount % SCAN_INTERVAL_FRAMES !== 0)
      return undefined;
    this.frames = this.frames.slice(-SCAN_WINDOW_FRAMES);
    const samples = concatSamples(this.frames);
    const range = findWakePhrase(this.decoder, samples, isSpeechOngoing);
    if (!range) {
      if (!isSpeechOngoing) this.undecodedSpeechFrameCount = 0;
      return undefined;
    }
    this.wakeSamples = samples.subarray(range.startIndex, range.endIndex);
    this.frames = [samples.subarray(range.endIndex)];
    this.setMode(COMMAND_MODE);
    return { type: 'wake' };
  }

  private decodeCommand(): RecognizerEvent | undefined {
    if (this.pauseFrameCount < COMMAND_PAUSE_FRAMES && this.frames.length < MAX_COMMAND_FRAMES)
      return undefined;
    const samples = concatSamples(this.frames);
    this.discardSpeech();
    const tokens = this.decoder.decode(
      concatSamples([this.wakeSamples, samples]),
      this.commandGrammar,
    );
    if (isWakePhraseOnly(tokens)) return undefined;

    this.setMode({ name: 'wake' });
    const text = getConfidentText(tokens);
    return text ? { type: 'transcript', text } : { type: 'unknownSpeech', samples };
  }

  private checkTimeout(): RecognizerEvent | undefined {
    const { mode } = this;
    if (mode.name !== 'command' || this.modeFrameCount < toFrameCount(mode.timeoutSeconds))
      return undefined;
    this.setMode({ name: 'wake' });
    return { type: 'timeout' };
  }

  /** Keeps the pause after the speech, in which the next utterance may already have begun. */
  private discardSpeech(): void {
    this.frames = this.frames.slice(Math.max(0, this.frames.length - this.pauseFrameCount));
    this.undecodedSpeechFrameCount = 0;
  }
}
