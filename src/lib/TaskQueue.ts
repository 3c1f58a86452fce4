type Task = () => Promise<unknown>;

/** Runs tasks one at a time. A task replaces one with the same key that has not started yet. */
export class TaskQueue {
  private readonly waitingTasks = new Map<string, Task>();
  private isRunning = false;

  constructor(private readonly handleError: (error: unknown) => void) {}

  addTask(key: string, task: Task): void {
    this.waitingTasks.set(key, task);
    if (!this.isRunning) {
      void this.runTasks();
    }
  }

  private async runTasks(): Promise<void> {
    this.isRunning = true;
    // A Map iterator also visits the entries that are added while it runs.
    for (const [key, task] of this.waitingTasks) {
      this.waitingTasks.delete(key);
      await task().catch(this.handleError);
    }
    this.isRunning = false;
  }
}
