import type { Decoder, DictEntry, SoundSwallowerModule } from 'soundswallower';
import { SAMPLE_RATE, toSampleCount } from './audio';
import { GARBAGE_WORDS, PHONEMES } from './garbageVocabulary';
import {
  GARBAGE_PREFIX,
  toPhonemeToken,
  WAKE_PRONUNCIATIONS,
  WAKE_TOKEN,
  type Grammar,
} from './grammars';
import { suppressNoise } from './suppressNoise';

/** Matches the decoder's own `<sil>`, `[NOISE]` and `(NULL)`. */
const FILLER_PATTERN = /^[<[(]/;
/** The dictionary names further pronunciations `word(2)`, `word(3)` and so on. */
const VARIANT_SUFFIX_PATTERN = /\(\d+\)$/;

export interface Token {
  text: string;
  startIndex: number;
  endIndex: number;
}

/** Decodes whole clips against a grammar with SoundSwallower. */
export class GrammarDecoder {
  private activeGrammar: Grammar | undefined;

  private constructor(private readonly decoder: Decoder) {}

  static async load(engine: SoundSwallowerModule, modelDirectory: string): Promise<GrammarDecoder> {
    const decoder = new engine.Decoder({
      hmm: modelDirectory,
      samprate: SAMPLE_RATE,
      loglevel: 'FATAL',
    });
    await decoder.initialize();
    decoder.add_words(
      ...WAKE_PRONUNCIATIONS.map((phonemes, index): DictEntry => [
        index === 0 ? WAKE_TOKEN : `${WAKE_TOKEN}(${index + 1})`,
        phonemes,
      ]),
      ...PHONEMES.map((phoneme): DictEntry => [toPhonemeToken(phoneme), phoneme]),
      ...GARBAGE_WORDS.map((word): DictEntry => [GARBAGE_PREFIX + word, decoder.lookup_word(word)]),
    );
    return new GrammarDecoder(decoder);
  }

  isPronounceable(phrase: string): boolean {
    return phrase.split(' ').every((word) => this.decoder.lookup_word(word));
  }

  decode(samples: Float32Array, grammar: Grammar): Token[] {
    this.activateGrammar(grammar);
    this.decoder.start();
    // As a full utterance, the clip is normalised by its own mean, whatever its level.
    this.decoder.process_audio(suppressNoise(samples), false, true);
    this.decoder.stop();
    return (this.decoder.get_alignment().w ?? [])
      .filter(({ t: text }) => !FILLER_PATTERN.test(text))
      .map(({ t: text, b: startSeconds, d: durationSeconds }) => ({
        text: text.replace(VARIANT_SUFFIX_PATTERN, ''),
        startIndex: toSampleCount(startSeconds),
        endIndex: toSampleCount(startSeconds + durationSeconds),
      }));
  }

  private activateGrammar(grammar: Grammar): void {
    if (grammar === this.activeGrammar) return;
    this.decoder.set_config('wip', grammar.wordProbability);
    this.decoder.set_grammar(grammar.source);
    this.activeGrammar = grammar;
  }
}
