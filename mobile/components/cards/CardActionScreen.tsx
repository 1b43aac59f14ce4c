import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '@/components/shell/Page';
import { Notice, Panel, Placeholder } from '@/components/ui';
import { useOnline } from '@/lib/api/connection';
import { useMoney } from '@/lib/display';
import { useEntryAt, type DeskAction } from '@/lib/entry/entry';
import { OPERATION_ICONS } from './operationIcons';
import { CardDesk } from './CardDesk';

function CardActionScreen({ action }: { action: DeskAction }): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const online = useOnline();
  const { stillDue } = useEntryAt(action);
  const waiting = (
    <Panel className="grow">
      {!online && <Notice text={t('writes.offline')} />}
      <Placeholder
        icon={OPERATION_ICONS[action]}
        title={
          stillDue === null
            ? t(`desk.prompt.${action}`)
            : t('desk.stillDue', { amount: money(stillDue) })
        }
        advice={t(stillDue === null ? 'desk.promptAdvice' : 'desk.stillDueAdvice')}
      />
    </Panel>
  );
  return (
    <Page title={t(`desk.title.${action}`)}>
      <CardDesk desk={action} waiting={waiting} />
    </Page>
  );
}

export const SellScreen = (): ReactElement => <CardActionScreen action="sell" />;
export const AddValueScreen = (): ReactElement => <CardActionScreen action="load" />;
export const RedeemScreen = (): ReactElement => <CardActionScreen action="redeem" />;
export const LoyaltyScreen = (): ReactElement => <CardActionScreen action="loyalty" />;
