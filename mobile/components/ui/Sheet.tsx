import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';

import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyCatcher } from '@/lib/reader/KeyCatcher';
import { useKeyTarget } from '@/lib/reader/useKeyTarget';
import { useFormFactor, type Tone } from '@/lib/theme';
import { useKeepEndInView } from '@/lib/theme/useKeepEndInView';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { IconDisc } from './IconDisc';

interface Props {
  icon: LucideIcon;
  title: string;
  advice?: string;
  tone?: Tone;
  cancelLabel?: string;
  onCancel: () => void;
  children?: ReactNode;
}

/** A question over the screen. It is open for as long as it is mounted. */
export function Sheet(props: Props): ReactElement {
  const { t } = useTranslation();
  const { phone } = useFormFactor();
  const insets = useSafeAreaInsets();

  const scroller = useKeepEndInView();
  // Scans end here, rather than on the screen underneath.
  useKeyTarget({});
  return (
    <Modal
      transparent
      aria-label={props.title}
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={props.onCancel}
    >
      <KeyboardAvoidingView behavior="padding" className="flex-1 bg-scrim">
        <ScrollView
          ref={scroller}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName={`grow items-center px-3 ${phone ? 'justify-end' : 'justify-center'}`}
          contentContainerStyle={{ paddingTop: insets.top + 12, paddingBottom: insets.bottom + 12 }}
        >
          <View className="w-full max-w-lg gap-3 rounded-3xl bg-paper p-6">
            <View className="mb-1 items-center gap-2">
              <IconDisc icon={props.icon} tone={props.tone} size={64} />
              <AppText role="heading" aria-level={2} size="title" strong className="text-center">
                {props.title}
              </AppText>
              {props.advice !== undefined && (
                <AppText colour="ink-soft" className="text-center">
                  {props.advice}
                </AppText>
              )}
            </View>
            {props.children}
            <ActionButton
              look="outlined"
              label={props.cancelLabel ?? t('common.cancel')}
              onPress={props.onCancel}
            />
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
      <KeyCatcher />
    </Modal>
  );
}
