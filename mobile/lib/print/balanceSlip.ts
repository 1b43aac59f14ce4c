import { maskCard, showMoney, showPoints } from '@giftcards/rules';
import { serverNow } from '../api/serverClock';
import { i18n } from '../i18n';
import type { MaskedCard } from '../reads/cards';
import type { Workplace } from '../session/workplace';
import { particulars, receiptFrame } from './receiptSlips';
import { present, type Slip } from './slip';

const { t } = i18n;

export function balanceSlip(workplace: Workplace, storeId: string, card: MaskedCard): Slip {
  const { kind, state, balance, points } = card;
  const userName = workplace.identity.user.displayName;
  const createdAt = new Date(serverNow()).toISOString();
  const money = showMoney(balance, workplace.program.currency);
  return {
    ...receiptFrame(workplace, { storeId }),
    title: t('afterSale.history.slip'),
    marks: present([state !== 'active' && t(`card.state.${state}`)]),
    sections: [
      {
        lines: present([
          { label: t('slip.card'), value: maskCard(card.last4) },
          kind !== 'loyalty' && { label: t('card.balance'), value: money, strong: true },
          kind !== 'gift' && { label: t('card.points'), value: showPoints(points), strong: true },
        ]),
      },
      particulars(workplace, { storeId, userName, createdAt }, []),
    ],
  };
}
