/** A running clock that can be set to another time. */
export class AdjustableClock {
  private offsetMs = 0;

  now(): number {
    return Date.now() + this.offsetMs;
  }

  setTime(instantMs: number): void {
    this.offsetMs = instantMs - Date.now();
  }

  advanceTime(durationMs: number): void {
    this.offsetMs += durationMs;
  }
}
