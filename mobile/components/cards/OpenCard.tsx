import { readCardInput, type CardInputRefusal } from '@giftcards/rules';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NotLoaded, StaleMark } from '@/components/shell/Loaded';
import { ActionButton, Notice, Panel, Panes } from '@/components/ui';
import { actionsThatFit } from '@/lib/entry/cardActions';
import type { DeskAction, Desk } from '@/lib/entry/entry';
import type { Burst } from '@/lib/reader/keyStream';
import { useKeyTarget } from '@/lib/reader/useKeyTarget';
import { useCard } from '@/lib/reads/queries';
import { useOpenShift, useTill } from '@/lib/session/till';
import { useFormFactor } from '@/lib/theme';
import { useChange } from '@/lib/writes/useChange';
import { CardActions } from './CardActions';
import { CardFace } from './CardFace';
import { CardFault } from './CardFault';
import { RecentActivity } from './RecentActivity';

/** Mounted before the action, so that an amount being entered hears the keys first. */
function ScanListener({ onScan }: { onScan: (burst: Burst) => void }): null {
  useKeyTarget({ onBurst: onScan });
  return null;
}

interface Props {
  desk: Desk;
  number: string;
  stillDue: number | null;
  onCard: (number: string | null) => void;
}

export function OpenCard({ desk, number, stillDue, onCard }: Props): ReactElement {
  const { t } = useTranslation();
  const { wide } = useFormFactor();
  const { program } = useTill();
  const shiftId = useOpenShift().id;
  const read = useCard(number);
  const change = useChange();
  const [fault, setFault] = useState<{ refuse: CardInputRefusal } | null>(null);
  const [picked, setPicked] = useState<DeskAction | null>(null);
  const card = read.data;
  const offered = desk !== 'home' ? [desk] : card ? actionsThatFit(card) : [];
  const action = offered.find((one) => one === picked) ?? offered[0];

  function onScan(burst: Burst): void {
    if (change.busy) return;
    const reading = readCardInput(burst.text, program.cardPrefixes);
    setFault('refuse' in reading ? reading : null);
    if ('number' in reading) onCard(reading.number);
  }

  const another = (
    <ActionButton
      look={card ? 'outlined' : 'filled'}
      icon={ScanLine}
      label={t('desk.another')}
      disabled={change.busy}
      onPress={() => onCard(null)}
    />
  );
  const visits = action === 'loyalty';
  const aside = card && (
    <>
      {another}
      <RecentActivity
        title={t(visits ? 'card.recentVisits' : 'card.recent')}
        transactions={visits ? card.recentVisits : card.recent}
      />
    </>
  );

  return (
    <>
      <ScanListener onScan={onScan} />
      {card && action ? (
        <Panes
          first={
            <>
              <CardFace card={card} pointsFirst={visits} />
              <StaleMark read={read} />
              <CardFault fault={fault} />
              {wide && aside}
            </>
          }
          second={
            <>
              <CardActions
                offered={offered}
                action={action}
                onAction={setPicked}
                work={{ program, shiftId, card, cardNumber: number, stillDue, change, onScan }}
              />
              {!wide && aside}
            </>
          }
        />
      ) : (
        <Panel className="my-auto w-full max-w-xl self-center">
          <NotLoaded read={read} />
          {change.blocked !== null && <Notice text={change.blocked} />}
          <CardFault fault={fault} />
          {(read.refusal !== null || read.unreachable) && another}
        </Panel>
      )}
    </>
  );
}
