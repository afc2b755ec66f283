import type { Decoder, DictEntry, Segment, SoundSwallowerModule } from 'soundswallower';
import { SAMPLE_RATE, toSampleCount } from './audio';
import { NOISE_PHONEMES, PHONEMES, SIMILAR_PHRASES } from './garbageVocabulary';
import { toGarbageToken, WAKE_PRONUNCIATIONS, WAKE_TOKEN, type Grammar } from './grammars';
import { suppressNoise } from './suppressNoise';

/** The default beams are so narrow that word penalties prune a path before its audio is scored. */
const SEARCH_BEAMS = { beam: 1e-60, pbeam: 1e-60, wbeam: 1e-45 };
const PAUSE_PROBABILITY = 0.1;
/** Matches the decoder's own `<sil>`, `[NOISE]` and `(NULL)`. */
const FILLER_PATTERN = /^[<[(]/;
const NOISE_TOKENS = NOISE_PHONEMES.map(toGarbageToken);
/** The dictionary names further pronunciations `word(2)`, `word(3)` and so on. */
const VARIANT_SUFFIX_PATTERN = /\(\d+\)$/;

export interface Token {
  text: string;
  startIndex: number;
  endIndex: number;
  seconds: number;
  /** The log likelihood per second. Zero is a perfect match. */
  score: number;
}

function toToken({ t: text, b: startSeconds, d: seconds, p: likelihood }: Segment): Token {
  return {
    text: text.replace(VARIANT_SUFFIX_PATTERN, ''),
    startIndex: toSampleCount(startSeconds),
    endIndex: toSampleCount(startSeconds + seconds),
    seconds,
    score: Math.log(likelihood) / seconds,
  };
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
      ...SEARCH_BEAMS,
    });
    await decoder.initialize();
    decoder.add_words(
      ...WAKE_PRONUNCIATIONS.map((phonemes, index): DictEntry => [
        index === 0 ? WAKE_TOKEN : `${WAKE_TOKEN}(${index + 1})`,
        phonemes,
      ]),
      ...PHONEMES.map((phoneme): DictEntry => [toGarbageToken(phoneme), phoneme]),
      ...SIMILAR_PHRASES.map((phrase): DictEntry => [
        toGarbageToken(phrase),
        phrase.replace(/\S+/g, (word) => decoder.lookup_word(word)),
      ]),
    );
    return new GrammarDecoder(decoder);
  }

  isPronounceable(phrase: string): boolean {
    return phrase.split(' ').every((word) => this.decoder.lookup_word(word));
  }

  /** Returns the best-matching words, without pauses and noise. */
  decode(samples: Float32Array, grammar: Grammar): Token[] {
    this.activateGrammar(grammar);
    this.decoder.start();
    // As a full utterance, the clip is normalised by its own mean, whatever its level.
    this.decoder.process_audio(suppressNoise(samples), false, true);
    this.decoder.stop();
    const { w: words = [] } = this.decoder.get_alignment();
    return words
      .map(toToken)
      .filter(({ text }) => !FILLER_PATTERN.test(text) && !NOISE_TOKENS.includes(text));
  }

  /** Returns the phonemes of `word` in the clip that was decoded last, or none if they do not align. */
  alignPhonemes(word: string): Token[] {
    try {
      const { w: words = [] } = this.decoder.get_alignment({ align_level: 1 });
      return words.find((segment) => toToken(segment).text === word)?.w?.map(toToken) ?? [];
    } catch (error) {
      // The library parses the empty result of a failed alignment as JSON.
      if (error instanceof SyntaxError) return [];
      throw error;
    }
  }

  private activateGrammar(grammar: Grammar): void {
    if (grammar === this.activeGrammar) return;
    this.decoder.set_config('wip', grammar.wordProbability);
    // A pause counts as a word. Refunding its penalty keeps words from stretching over it.
    this.decoder.set_config('silprob', PAUSE_PROBABILITY / grammar.wordProbability);
    this.decoder.set_grammar(grammar.source);
    this.activeGrammar = grammar;
  }
}
