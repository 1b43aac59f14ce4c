import { act, renderHook } from '@testing-library/react-native';
import { keyStream } from '@/lib/reader/keyStream';
import { holdsCard, holdsScan } from '@/lib/reader/typedOrScanned';
import { useScanProofText } from '@/lib/reader/useScanProofText';

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

test.each([
  ['an order number', 'Order 48213377', 120, 'Order 48213377'],
  ['a bare order number and Enter', '48213377\n', 120, '48213377'],
  ['an order number that is also a barcode', 'Order 96385074\n', 120, 'Order 96385074'],
  ['a quick word and Enter', 'oops\n', 50, 'oops'],
  ['words that run into a slow scan', 'Rang twice 036000291452\n', 140, 'Rang twice '],
  ['an EAN-8 with no terminator', '96385074', 30, ''],
  ['a slow EAN-8', '96385074\n', 140, ''],
  ['a shelf code', '4011\n', 40, ''],
  ['a web address', 'https://example.com/menu?table=nine\n', 5, ''],
  ['a slow card in groups', '6035 7100 0000 0018\n', 140, ''],
  ['a slow swipe', '%B4111111111111111^DOE JANE^2912?\n', 140, ''],
])('a reason field given %s', (_, keys, msPerKey, kept) => {
  const { result } = renderHook(() => useScanProofText('Note: ', holdsScan));
  for (const key of keys) {
    jest.advanceTimersByTime(msPerKey);
    const { value, onChangeText, onEnter } = result.current;
    act(() => (key === '\n' ? onEnter() : onChangeText(value + key)));
  }
  expect(result.current.value).toBe(`Note: ${kept}`);
});

test.each([
  ['drops a scanned', 5, ''],
  ['keeps a typed', 150, '7700000001'],
])('a field for codes %s number in an earlier format', (_, msPerKey, kept) => {
  const earlierFormats = [{ prefix: '77', digits: 10 }];
  keyStream.state.setState({ numbering: { cardPrefixes: [], earlierFormats } });
  const { result } = renderHook(() => useScanProofText('', holdsCard));
  for (const key of '7700000001') {
    jest.advanceTimersByTime(msPerKey);
    act(() => result.current.onChangeText(result.current.value + key));
  }
  expect(result.current.value).toBe(kept);
});

test.each([2, 13])('a scan that stalls after %i digits leaves nothing in a reason', (cut) => {
  const { result } = renderHook(() => useScanProofText('', holdsScan));
  [...'6035710000000018'].forEach((key, at) => {
    jest.advanceTimersByTime(at === cut ? 1500 : 5);
    act(() => result.current.onChangeText(result.current.value + key));
  });
  expect(result.current.value).toBe('');
});

test.each(['DEMO', 'Till 1', '4th Street'])(
  'a bank card scanned over the selected text %s is dropped',
  (text) => {
    const { result } = renderHook(() => useScanProofText(text, holdsCard));
    [...'4111111111111111'].forEach((key, at) => {
      jest.advanceTimersByTime(5);
      act(() => result.current.onChangeText(at === 0 ? key : result.current.value + key));
    });
    expect(result.current.value).toBe(text);
  },
);
