export interface RecognitionOptions {
  signal: AbortSignal;
  /** Names that the recognizer should prefer. */
  expectedPhrases: string[];
  /** The speaker is answering a question, perhaps with a single word. */
  isAnswer: boolean;
  /** Receives everything heard so far. */
  onTranscript: (transcript: string) => void;
  /** Receives the input level, from 0 to 1. */
  onLevel: (level: number) => void;
}

export interface Speech {
  /** Resolves to false when the user has denied the microphone or speech recognition. */
  requestPermission(): Promise<boolean>;
  /** Listens until `signal` aborts or the system ends recognition. Silence is not an error. */
  recognizeSpeech(options: RecognitionOptions): Promise<void>;
  /** Resolves when the speech finishes, fails or is aborted. */
  speakText(text: string, signal: AbortSignal): Promise<void>;
}
