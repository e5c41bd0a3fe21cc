/** Runs one task at a time. Of those that wait, only the last one runs, for all of them. */
export function oneAfterAnother<Result>() {
  let running: Promise<unknown> = Promise.resolve();
  let waiting: Promise<Result> | undefined;
  let next: () => PromiseLike<Result>;
  return (task: () => PromiseLike<Result>) => {
    next = task;
    return (waiting ??= running.then(() => {
      waiting = undefined;
      const result = Promise.resolve(next());
      running = result.catch(() => undefined);
      return result;
    }));
  };
}
