import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { noteActivity } from '@/lib/platform/activity';
import { palette } from '@/lib/theme';
import { AppText } from './AppText';

interface Props extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  error?: string;
  /** A control at the end of the field. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({ label, error, trailing, ...input }: Props): ReactElement {
  const [focused, setFocused] = useState(false);
  const border = error ? 'border-danger' : focused ? 'border-ink' : 'border-line-strong';
  return (
    <View className="gap-1">
      <AppText size="small" strong colour="ink-soft">
        {label}
      </AppText>
      <View
        className={`flex-row items-center rounded-xl bg-paper ${border} ${focused ? 'border-2 p-0' : 'border p-px'}`}
      >
        <TextInput
          aria-label={label}
          aria-invalid={error !== undefined}
          placeholderTextColor={palette['ink-muted']}
          autoCorrect={false}
          submitBehavior="submit"
          blurOnSubmit={false}
          className="min-h-14 min-w-0 flex-1 px-4 font-plain text-body text-ink web:outline-none"
          onFocus={() => setFocused(true)}
          onChange={noteActivity}
          onBlur={() => setFocused(false)}
          {...input}
        />
        {trailing ? <View className="pe-1">{trailing}</View> : null}
      </View>
      {error !== undefined && (
        <AppText role="alert" size="small" colour="danger">
          {error}
        </AppText>
      )}
    </View>
  );
}
