export type Queue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Runs the tasks given to it one at a time, in order. A failed task does not stop the next. */
export function createQueue(): Queue {
  let last: Promise<unknown> = Promise.resolve();
  return task => {
    const result = last.then(task, task);
    last = result;
    return result;
  };
}
