/** A running clock that a test can move. */
export class FakeClock {
  private offsetMs = 0;

  now() {
    return new Date(Date.now() + this.offsetMs);
  }

  setTime(time: Date | string) {
    this.offsetMs = new Date(time).getTime() - Date.now();
  }

  advanceBy(durationMs: number) {
    this.offsetMs += durationMs;
  }
}
