/** A sorted array: at a few hundred items, `splice` beats a heap in an interpreter. */
export class PriorityQueue<Item> {
  private readonly items: Item[] = [];
  private readonly priorities: number[] = [];

  /** Among equal priorities, the earlier insertion is removed first. */
  insert(item: Item, priority: number): void {
    const {items, priorities} = this;
    let low = 0;
    let high = items.length;
    while (low < high) {
      const middle = (low + high) >> 1;
      if (priorities[middle] < priority) {
        low = middle + 1;
      } else {
        high = middle;
      }
    }
    items.splice(low, 0, item);
    priorities.splice(low, 0, priority);
  }

  removeHighest(): Item | undefined {
    this.priorities.pop();
    return this.items.pop();
  }
}
