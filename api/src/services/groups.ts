export interface Waiting<Item, Result> {
  item: Item;
  resolve: (result: Result | Promise<Result>) => void;
  reject: (error: unknown) => void;
}

interface Grouping<Member> {
  /** How many groups run at once. */
  lanes: number;
  /** Chooses the next group from those who wait, which may be none of them. */
  take: (line: Member[], running: Member[]) => Member[];
  /** Answers each member. If it fails, so do those that it has not answered. */
  run: (group: Member[]) => Promise<void>;
}

/** An item goes at once when a lane is free. In a rush, those that arrive meanwhile go together. */
export function inGroups<Item, Result>({
  lanes,
  take,
  run,
}: Grouping<Waiting<Item, Result>>): (item: Item) => Promise<Result> {
  let line: Waiting<Item, Result>[] = [];
  const running = new Set<typeof line>();
  let due: NodeJS.Immediate | null = null;

  /** After this turn of the event loop, so that items that arrived together go together. */
  function dispatchSoon(): void {
    due ??= setImmediate(dispatch);
  }

  function dispatch(): void {
    due = null;
    while (running.size < lanes && line.length > 0) {
      const group = take(line, [...running].flat());
      if (group.length === 0) return;
      const taken = new Set(group);
      line = line.filter((waiting) => !taken.has(waiting));
      running.add(group);
      void run(group)
        .catch((error: unknown) => group.forEach(({ reject }) => reject(error)))
        .then(() => {
          running.delete(group);
          dispatchSoon();
        });
    }
  }

  return (item) =>
    new Promise((resolve, reject) => {
      line.push({ item, resolve, reject });
      dispatchSoon();
    });
}
