export class MemorySecretStore {
  values = new Map();

  async get(key) {
    return this.values.get(key) ?? null;
  }

  async set(key, value) {
    this.values.set(key, value);
  }

  async remove(key) {
    this.values.delete(key);
  }
}

export class RecordingCrashReporter {
  errors = [];
  userId = null;

  recordError(error) {
    this.errors.push(error);
  }

  setUserId(userId) {
    this.userId = userId;
  }
}

export class FakeStatusSource {
  value = true;
  private listeners = new Set();

  subscribe(listener) {
    this.listeners.add(listener);
    listener(this.value);
    return () => this.listeners.delete(listener);
  }

  set(value) {
    this.value = value;
    this.listeners.forEach(listener => listener(value));
  }
}

/** A clock whose time and timers move only through advanceBy. */
export class VirtualClock {
  private time;
  private timers = new Set();

  constructor(time = Date.now()) {
    this.time = time;
  }

  now() {
    return this.time;
  }

  setTimer(callback, delayMs) {
    const timer = {callback, dueAt: this.time + delayMs};
    this.timers.add(timer);
    return () => this.timers.delete(timer);
  }

  advanceBy(durationMs) {
    this.time += durationMs;
    const dueTimers = [...this.timers]
      .filter(timer => timer.dueAt <= this.time)
      .sort((left, right) => left.dueAt - right.dueAt);
    for (const timer of dueTimers) {
      if (this.timers.delete(timer)) {
        timer.callback();
      }
    }
  }
}
