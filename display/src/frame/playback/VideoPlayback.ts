import {
  isPlaybackFinished,
  PLAYBACK_REPORT_INTERVAL_MS,
  type PlaybackFailure,
  type PlaybackReport,
} from '@alcove/shared/contract/playback';

const STALL_TIMEOUT_MS = 10_000;

export type PlaybackStatus = Omit<PlaybackReport, 'videoId'>;

interface PlaybackOptions {
  element: HTMLVideoElement;
  /** Revoked on `dispose` if it is a blob URL. */
  url: Promise<string>;
  isMuted: boolean;
  /** Called on every change, and every `PLAYBACK_REPORT_INTERVAL_MS` until the video finishes. */
  onStatus: (status: PlaybackStatus) => void;
}

/** Drives one video element so that every `play` ends, as `ended` or as `failed`. */
export class VideoPlayback {
  /** Whether `play` has ever been called. */
  hasStarted = false;
  private readonly element: HTMLVideoElement;
  private readonly disposal = new AbortController();
  private readonly watchdogTimer: ReturnType<typeof setInterval>;
  private state: PlaybackStatus['state'] = 'paused';
  private sound: PlaybackStatus['sound'];
  private failure: PlaybackFailure | null = null;
  private lastPositionSec = 0;
  private stalledMs = 0;

  constructor(private readonly options: PlaybackOptions) {
    const { element, url, isMuted } = options;
    const { signal } = this.disposal;
    this.element = element;
    this.sound = isMuted ? 'muted' : 'on';
    element.muted = isMuted;
    element.addEventListener('playing', () => this.handlePlaying(), { signal });
    element.addEventListener('ended', () => this.setState('ended'), { signal });
    element.addEventListener('error', () => this.handleError(), { signal });
    this.watchdogTimer = setInterval(() => this.checkProgress(), PLAYBACK_REPORT_INTERVAL_MS);
    url.then(
      (source) => this.loadSource(source),
      () => this.fail('unavailable'),
    );
  }

  /** Starts, resumes or, once ended, repeats the video. */
  play(): void {
    if (this.state !== 'paused' && this.state !== 'ended') return;
    this.hasStarted = true;
    this.stalledMs = 0;
    this.state = 'loading';
    this.startElement();
  }

  pause(): void {
    if (!this.shouldAdvance()) return;
    this.element.pause();
    this.setState('paused');
  }

  seek(positionSec: number): void {
    this.element.currentTime = positionSec;
    this.publishStatus();
  }

  setSound(sound: PlaybackStatus['sound']): void {
    this.sound = sound;
    this.element.muted = sound !== 'on';
    // A browser that blocks sound pauses the element when it is unmuted.
    this.startElement();
    this.publishStatus();
  }

  /** Frees the decoder and the blob now, instead of at some later garbage collection. */
  dispose(): void {
    if (!isPlaybackFinished(this.state)) this.setState('stopped');
    this.disposal.abort();
    clearInterval(this.watchdogTimer);
    URL.revokeObjectURL(this.element.src);
    this.element.removeAttribute('src');
    this.element.load();
  }

  private loadSource(url: string): void {
    if (this.disposal.signal.aborted) return URL.revokeObjectURL(url);
    this.element.src = url;
    this.startElement();
  }

  private shouldAdvance(): boolean {
    return this.state === 'loading' || this.state === 'playing';
  }

  /** Any rejection other than blocked sound is retried by the watchdog. */
  private startElement(): void {
    if (!this.shouldAdvance() || !this.element.src) return;
    this.element.play().catch(({ name }: DOMException) => {
      if (name === 'NotAllowedError' && this.sound === 'on') this.setSound('blocked');
    });
  }

  private handlePlaying(): void {
    // Chromium plays the sound of a picture that it cannot decode, and raises no error.
    if (this.element.videoWidth === 0) this.fail('undecodable');
    else if (this.shouldAdvance()) this.setState('playing');
  }

  private handleError(): void {
    const { error, src } = this.element;
    const isContentFault = src.startsWith('blob:') || error?.code === error?.MEDIA_ERR_DECODE;
    this.fail(isContentFault ? 'undecodable' : 'unavailable');
  }

  private checkProgress(): void {
    if (isPlaybackFinished(this.state)) return;
    const { currentTime, paused, ownerDocument } = this.element;
    // Browsers suspend silent video in a hidden page, which is no fault of the video.
    const isStalled =
      this.shouldAdvance() && currentTime === this.lastPositionSec && !ownerDocument.hidden;
    this.stalledMs = isStalled ? this.stalledMs + PLAYBACK_REPORT_INTERVAL_MS : 0;
    this.lastPositionSec = currentTime;
    if (this.stalledMs >= STALL_TIMEOUT_MS) return this.fail('stalled');
    if (paused && !this.element.ended) this.startElement();
    this.publishStatus();
  }

  private fail(failure: PlaybackFailure): void {
    this.failure ??= failure;
    this.setState('failed');
  }

  private setState(state: PlaybackStatus['state']): void {
    if (this.state === 'failed') return;
    this.state = state;
    this.publishStatus();
  }

  private publishStatus(): void {
    if (this.disposal.signal.aborted) return;
    const { state, sound, failure } = this;
    this.options.onStatus({ state, sound, failure, positionSec: this.element.currentTime });
  }
}
