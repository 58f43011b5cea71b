import {millisecondsInDay} from 'date-fns/constants';
import {createRandom} from 'testing/random';

const SEED = 20_270_111;

/** A seeded source of random values and of instants in the sample's period. */
export class Sampler {
  readonly getRandom = createRandom(SEED);

  constructor(
    readonly now: Date,
    private readonly dayCount: number,
  ) {}

  pickItem<Item>(items: readonly Item[]): Item {
    return items[Math.floor(this.getRandom() * items.length)];
  }

  /** `progress` is 0 at the start of the period and 1 at `now`. */
  getInstant(progress: number): string {
    const ageMs = (1 - progress) * this.dayCount * millisecondsInDay;
    return new Date(this.now.getTime() - ageMs).toISOString();
  }

  /** Creates `count` items at increasing, irregular points of the period. */
  createSeries<Item>(
    count: number,
    createItem: (progress: number, index: number) => Item,
  ): Item[] {
    return Array.from({length: count}, (_, index) =>
      createItem((index + this.getRandom()) / count, index),
    );
  }
}
