import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type {ReactElement, Ref} from 'react';

/** About two cards are drawn beyond each edge of the viewport. */
const DRAW_DISTANCE = 200;
/** A screenful of cards, so that the first render needs one layout pass. */
const OVERRIDE_PROPS = {initialDrawBatchSize: 7};

/** A long, virtualised list of cards. */
export function CardList<Item>(
  props: FlashListProps<Item> & {ref?: Ref<FlashListRef<Item>>},
): ReactElement {
  return (
    <FlashList
      drawDistance={DRAW_DISTANCE}
      overrideProps={OVERRIDE_PROPS}
      {...props}
    />
  );
}
