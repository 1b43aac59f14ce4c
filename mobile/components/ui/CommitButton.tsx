import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUntaken } from '@/lib/reader/useKeyTarget';
import { ActionButton, type ActionButtonProps } from './ActionButton';
import { AppText } from './AppText';
import { Wobble } from './Wobble';

/** A button that moves money or ends something. No key that a reader can send presses it. */
export function CommitButton(props: ActionButtonProps): ReactElement {
  const { t } = useTranslation();
  const enter = useUntaken('enters');
  const pointed = props.large && !props.disabled ? enter : null;
  return (
    <View>
      <Wobble cause={pointed}>
        <ActionButton dataSet={{ commits: props.large ? 'main' : 'other' }} {...props} />
      </Wobble>
      {pointed !== null && (
        <View className="pointer-events-none absolute -top-5 self-center rounded-full bg-ink px-3">
          <AppText role="alert" size="small" strong colour="paper" className="py-0.5">
            {t('common.tapToConfirm')}
          </AppText>
        </View>
      )}
    </View>
  );
}
