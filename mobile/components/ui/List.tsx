import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';

const STAYS_PUT = { disabled: true };
/** Each batch costs a layout, and the library's own is two rows. */
const A_SCREENFUL = { initialDrawBatchSize: 20 };
/** The library's own on tablets. In a browser it would draw twice as many unseen rows. */
const ROWS_AHEAD_PX = 250;

type Props<Row> = FlashListProps<Row> & { ref?: Ref<FlashListRef<Row>> };

/** A long list. Its rows take taps while the reader's hidden field has the focus. */
export function List<Row>(props: Props<Row>): ReactElement {
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={STAYS_PUT}
      drawDistance={ROWS_AHEAD_PX}
      overrideProps={A_SCREENFUL}
      {...props}
    />
  );
}
