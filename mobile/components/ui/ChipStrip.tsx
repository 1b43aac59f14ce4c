import { useRef, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Chip } from './Chip';

/** Enough of the chip before to show that there are more. */
const PEEK = 48;

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** One choice out of more than fit in a row. */
export function ChipStrip<Value>({ label, options, value, onChange }: Props<Value>): ReactElement {
  const strip = useRef<ScrollView>(null);
  const reveal = (x: number): void =>
    strip.current?.scrollTo({ x: Math.max(0, x - PEEK), animated: false });
  return (
    <View role="group" aria-label={label} className="-m-1">
      <ScrollView
        ref={strip}
        horizontal
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow gap-2 p-1"
      >
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            className="min-w-16 grow"
            label={option.label}
            chosen={option.value === value}
            onPress={() => onChange(option.value)}
            onLayout={({ nativeEvent }) => option.value === value && reveal(nativeEvent.layout.x)}
          />
        ))}
      </ScrollView>
    </View>
  );
}
