/** FlatList settings that draw a long list a few rows at a time, so that scrolling never stalls. */
export const LONG_LIST = {
  initialNumToRender: 10,
  maxToRenderPerBatch: 4,
  updateCellsBatchingPeriod: 16,
  windowSize: 5,
  keyboardShouldPersistTaps: 'handled',
  contentContainerStyle: { flexGrow: 1 },
} as const;
