/** More than the heartbeats that a stalled connection can deliver late before it is closed. */
const SAMPLE_COUNT = 4;

/** Measures the age of server messages on a wall whose own clock may be wrong. */
export class ServerClock {
  private offsetsMs: number[] = [];

  addSample(sentAtMs: number): void {
    this.offsetsMs = [...this.offsetsMs, Date.now() - sentAtMs].slice(-SAMPLE_COUNT);
  }

  /** The least delayed sample gives the difference between the clocks. */
  getAgeMs(sentAtMs: number): number {
    const offsetMs = Date.now() - sentAtMs;
    return offsetMs - Math.min(offsetMs, ...this.offsetsMs);
  }
}
