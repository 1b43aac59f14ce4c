import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFormFactor } from '@/lib/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segments<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const { phone } = useFormFactor();
  return (
    <View role="tablist" aria-label={label} className="flex-row rounded-full bg-well">
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={chosen}
            onPress={() => onChange(option.value)}
            className={`min-h-12 shrink grow items-center justify-center rounded-full px-3 ${chosen ? 'bg-ink' : 'bg-transparent'}`}
          >
            <AppText
              strong
              size={phone ? 'small' : 'body'}
              colour={chosen ? 'paper' : 'ink-soft'}
              className="text-center"
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
