import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { KeyCatcher } from '@/lib/reader/KeyCatcher';
import { useKeyTarget } from '@/lib/reader/useKeyTarget';
import { useFormFactor, type Tone } from '@/lib/theme';
import { useKeepEndInView } from '@/lib/theme/useKeepEndInView';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { IconDisc } from './IconDisc';
import { MakesDo, Scroller } from './Scroller';
import { UntakenScan } from './UntakenScan';

interface Props {
  icon?: LucideIcon;
  title: string;
  advice?: string;
  tone?: Tone;
  cancelLabel?: string;
  onCancel: () => void;
  children?: ReactNode;
  /** The answers and any refusal. They stay in view while the rest scrolls. */
  footer?: ReactNode;
}

/** While a Modal is up or fading out, iOS shows neither a second one nor the printer picker. */
function Layer({
  title,
  onCancel,
  children,
}: Pick<Props, 'title' | 'onCancel' | 'children'>): ReactElement {
  if (Platform.OS === 'ios') return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <Modal transparent aria-label={title} animationType="fade" onRequestClose={onCancel}>
      {children}
    </Modal>
  );
}

/** Keeps keys from the screen underneath. It is drawn first, so that a field in the sheet outranks it. */
function KeysEndHere(): null {
  useKeyTarget({ covers: true });
  return null;
}

/** A question over the screen. It is open for as long as it is mounted. */
export function Sheet(props: Props): ReactElement {
  const { t } = useTranslation();
  const { phone, tight } = useFormFactor();
  const insets = useSafeAreaInsets();

  const scroller = useKeepEndInView();
  return (
    <Layer title={props.title} onCancel={props.onCancel}>
      <KeysEndHere />
      <KeyboardAvoidingView behavior="padding" className="flex-1 bg-scrim">
        <View
          className={`flex-1 items-center px-3 ${phone ? 'justify-end' : 'justify-center'}`}
          style={{ paddingTop: insets.top + 12, paddingBottom: insets.bottom + 12 }}
        >
          <View
            className={`w-full max-w-lg shrink rounded-3xl bg-paper ${tight ? 'gap-2 p-4' : 'gap-3 p-6'}`}
          >
            <MakesDo value={false}>
              <Scroller ref={scroller}>
                <View className="mb-1 items-center gap-2">
                  {!tight && props.icon && (
                    <IconDisc icon={props.icon} tone={props.tone} size={64} />
                  )}
                  <AppText
                    role="heading"
                    aria-level={2}
                    size="title"
                    strong
                    className="text-center"
                  >
                    {props.title}
                  </AppText>
                  {props.advice !== undefined && (
                    <AppText colour="ink-soft" className="text-center">
                      {props.advice}
                    </AppText>
                  )}
                </View>
                {props.children}
              </Scroller>
            </MakesDo>
            {props.footer}
            <ActionButton
              look="outlined"
              label={props.cancelLabel ?? t('common.cancel')}
              onPress={props.onCancel}
            />
          </View>
        </View>
      </KeyboardAvoidingView>
      <UntakenScan />
      <KeyCatcher />
    </Layer>
  );
}
