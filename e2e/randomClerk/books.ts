import { showMoney, type Transaction } from '@giftcards/rules';
import { expect } from '@playwright/test';
import type { MeantTap, Screen } from './screen';

const money = (cents: number) => showMoney(cents, 'USD');

/** Whether a button that said this could rightly have made that row. */
function matches({ says, sheet }: MeantTap, row: Transaction, batchSize: number) {
  const [amount, card] = [money(row.amount), `card ${row.cardLast4}`];
  if (row.type === 'void') {
    const named = [row.cardLast4, 'batch'].some((name) => sheet?.includes(name));
    return says.startsWith('Confirm void') && named;
  }
  if (row.batchId) return says.endsWith(`for ${money(batchSize * row.amount)} at ${amount} each`);
  const labels: Record<string, string[]> = {
    sell: [`Confirm sale of ${amount} on ${card}`],
    load: [`Confirm adding ${amount} on ${card}`],
    visit: [`Confirm visit of ${amount} on ${card}`],
    rewardRedeem: [`Redeem reward for ${-row.pointsDelta} points from ${card}`],
    refund: [`Confirm refund of ${amount} on ${card}`],
    cashOut: [`Confirm cash-out of ${amount} from ${card}`],
    replace: [`Confirm replacing ${card} with card ${row.replacedByLast4}`],
    redeem: ['Confirm redeeming', 'Redeem full balance of'].map(
      (verb) => `${verb} ${amount} from ${card}`,
    ),
  };
  return labels[row.type]!.includes(says);
}

/** What the ledger and the bill should be, worked out from the taps and the ledger alone. */
export class Books {
  rowCount = 0;
  /** Whoever is unlocked. */
  person = 'Demo Manager';
  approvals = 0;
  private taps: (MeantTap & { person: string })[] = [];
  private seen = new Set<string>();
  private bill: { total: number; payments: Map<string, number> } | null = null;
  /** The clerk may have ended the bill, or left its last receipt: the screen decides. */
  private mayBeOver = false;

  get left() {
    const { total = 0, payments = [] } = this.bill ?? {};
    return [...payments.values()].reduce((left: number, paid) => left - paid, total);
  }

  get payments() {
    return [...(this.bill?.payments.keys() ?? [])];
  }

  tapped(tap: MeantTap) {
    if (tap.says === 'Done') this.mayBeOver = true;
    else if (tap.says.startsWith('Approve')) this.approvals++;
    else this.taps.push({ ...tap, person: this.person });
  }

  shiftClosed() {
    this.bill = null;
  }

  /** Takes the shift's rows, newest first. Each new request of `deviceId` uses up one tap. */
  enter(history: Transaction[], deviceId: string) {
    const fresh = history.filter(({ id }) => !this.seen.has(id)).reverse();
    for (const row of fresh) {
      if (this.seen.has(row.id)) continue;
      const together = fresh.filter(({ clientRef }) => clientRef === row.clientRef);
      for (const { id } of together) this.seen.add(id);
      if (row.voidsTxnId) this.bill?.payments.delete(row.voidsTxnId);
      const refund = history.find(({ id }) => id === (row.voidsTxnId ?? row.id));
      this.giveBack(refund?.refundsTxnId, row.voidsTxnId ? -row.amount : row.amount);
      if (row.deviceId !== deviceId) continue;
      const at = this.taps.findLastIndex((tap) => matches(tap, row, together.length));
      expect(at, `a tap for ${JSON.stringify([row, this.taps.slice(-3)])}`).not.toBe(-1);
      const [tap] = this.taps.splice(at, 1);
      expect(row.userName, 'who was unlocked').toBe(tap!.person);
      if (row.approvedByName)
        expect(this.approvals--, 'an approval for each row').toBeGreaterThan(0);
      this.rowCount++;
      if (row.type === 'redeem') this.pay(row, tap!);
    }
  }

  private giveBack(paymentId: string | null | undefined, cents: number) {
    const paid = this.bill?.payments.get(paymentId ?? '');
    if (paid !== undefined) this.bill!.payments.set(paymentId!, paid - cents);
  }

  private pay({ id, amount, amountDue }: Transaction, tap: MeantTap) {
    if (this.left > 0) {
      expect(amountDue, 'what was due on a later card').toBe(this.left);
      expect(amount, 'a payment within what is left').toBeLessThanOrEqual(this.left);
    } else {
      expect(money(amountDue!), 'the bill as it was entered').toBe(tap.amount);
      this.bill = amount < amountDue! ? { total: amountDue!, payments: new Map() } : null;
    }
    this.bill?.payments.set(id, amount);
    this.mayBeOver = this.left === 0;
  }

  /** For a screen that shows any open bill. */
  checkBill({ bill }: Screen) {
    if (bill === null && this.mayBeOver && this.left > 0) this.bill = null;
    if (this.left === 0) return expect(bill).toBeNull();
    const { total } = this.bill!;
    expect(bill).toContain(
      `${money(this.left)} remaining to collectBill ${money(total)}, paid ${money(total - this.left)}`,
    );
  }

  /** The bill is on screen and nothing is under way, so no earlier Done has ended it. */
  billStands() {
    this.mayBeOver = false;
  }
}
