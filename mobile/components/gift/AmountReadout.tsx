import { currencySign, groupThousands } from '@giftcards/rules';
import type { ReactElement } from 'react';
import { Readout } from '@/components/ui';
import { useWorkplace } from '@/lib/session/workplace';

interface Props {
  label: string;
  aside?: string;
  /** As typed so far. */
  text: string;
  /** Shown while nothing is typed, where that is not the same as zero. */
  blank?: string;
  large?: boolean;
  active?: boolean;
  faulty?: boolean;
}

/** Shows "25" as $25 with a faint .00, so that nobody takes it for 25 cents. */
export function AmountReadout({ text, blank, ...rest }: Props): ReactElement {
  const sign = currencySign(useWorkplace().program.currency);
  const [, minus, whole = '', cents = ''] = /^(-?)\$?(\d*)(.*)$/.exec(text) ?? [];
  const lead = (minus ? '−' : '') + sign;
  if (whole + cents === '')
    return <Readout {...rest} text={minus ? '−' : ''} ghost={blank ?? `${sign}0.00`} />;
  const ghost = /^(\.\d?)?$/.test(cents) ? '.00'.slice(cents.length) : '';
  return <Readout {...rest} text={lead + groupThousands(whole || '0') + cents} ghost={ghost} />;
}
