import { maskCard, maskPhone } from '@giftcards/rules';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Loaded } from '@/components/shell/Loaded';
import { AppText, ListRow, Placeholder } from '@/components/ui';
import { showHoldings } from '@/lib/counter/errandPlans';
import { useAccounts } from '@/lib/reads/cards';
import { useWorkplace } from '@/lib/session/workplace';
import { CardStateTag } from './CardFace';

interface Props {
  phone: string;
  onCard: (number: string) => void;
}

export function PhoneMatches({ phone, onCard }: Props): ReactElement {
  const { t } = useTranslation();
  const { currency } = useWorkplace().program;
  const masked = maskPhone(phone.slice(-4));

  return (
    <Loaded read={useAccounts(phone)}>
      {(accounts) => {
        const cards = accounts.flatMap((account) => account.cards);
        if (cards.length === 0) {
          return (
            <Placeholder
              icon={UserRoundX}
              tone="caution"
              title={t('entry.noAccount', { phone: masked })}
              advice={t('entry.noAccountAdvice')}
            />
          );
        }
        return (
          <View className="grow gap-2">
            <AppText strong>{t('entry.matches', { phone: masked })}</AppText>
            {cards.map((card) => (
              <ListRow
                key={card.number}
                title={maskCard(card.number.slice(-4))}
                detail={showHoldings(card, currency)}
                onPress={() => onCard(card.number)}
              >
                <CardStateTag state={card.state} />
              </ListRow>
            ))}
          </View>
        );
      }}
    </Loaded>
  );
}
