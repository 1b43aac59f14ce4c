import { maskPhone } from '@giftcards/rules';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, ListRow, Sheet } from '@/components/ui';
import { errandObstacle, ERRANDS, type Errand } from '@/lib/counter/errands';
import { send } from '@/lib/counter/store';
import type { MaskedCard } from '@/lib/reads/cards';

/** The one way to what guests seldom ask for. */
export function MoreButton({ card }: { card: MaskedCard }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);

  function choice(errand: Errand): ReactElement {
    const { kind } = errand;
    const obstacle = errandObstacle(card, errand);
    const phone = kind === 'phone' && card.phoneLast4 ? maskPhone(card.phoneLast4) : null;
    const hint = phone ? t('afterSale.phone.now', { phone }) : t(`afterSale.hints.${kind}`);
    return (
      <ListRow
        key={kind}
        title={t(phone ? 'afterSale.phone.change' : `afterSale.errands.${kind}`)}
        detail={obstacle?.message ?? hint}
        disabled={obstacle !== null}
        onPress={() => {
          setOpen(false);
          send({ type: 'errand', errand });
        }}
      />
    );
  }

  return (
    <>
      <ActionButton
        look="outlined"
        icon={Ellipsis}
        label={t('afterSale.more')}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={t('afterSale.moreTitle', { last4: card.last4 })}
          onCancel={() => setOpen(false)}
        >
          {ERRANDS.map(choice)}
        </Sheet>
      )}
    </>
  );
}
