/** Runs the tasks of one key one at a time, in order. Tasks of different keys run concurrently. */
export class KeyedQueue {
  private readonly lastTasks = new Map<string, Promise<unknown>>();

  async runTask<Result>(
    key: string,
    task: () => Promise<Result>,
  ): Promise<Result> {
    const result = this.lastTasks.get(key)?.then(task, task) ?? task();
    this.lastTasks.set(key, result);
    try {
      return await result;
    } finally {
      if (this.lastTasks.get(key) === result) {
        this.lastTasks.delete(key);
      }
    }
  }
}
