/** The result of the work, or null when it fails or takes longer than anyone should wait. */
export const orNullAfter = <Result>(waitMs: number, work: Promise<Result>) =>
  new Promise<Result | null>((resolve) => {
    const timer = setTimeout(() => resolve(null), waitMs);
    void work.then(resolve, () => resolve(null)).finally(() => clearTimeout(timer));
  });
