/** A repeatable sequence, so that every seed holds the same season. */
export class DemoRandom {
  private state: number;

  constructor(seed: number) {
    this.state = seed;
  }

  /** An integer from 0 to `count - 1`, by the Park–Miller generator. */
  drawInteger(count: number): number {
    this.state = (this.state * 48_271) % 2_147_483_647;
    return this.state % count;
  }

  drawItem<Item>(items: readonly Item[]): Item {
    return items[this.drawInteger(items.length)] as Item;
  }
}
