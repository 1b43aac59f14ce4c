// What should happen, written apart from the product's own rules.
export const TERMS = { minLoad: 500, maxLoad: 6000, maxBalance: 9000, pointsPerDollar: 3 };
const REWARD_COST = 50;

export class LedgerModel {
  cards = new Map();
  shifts = new Map();
  rows = [];

  card(number) {
    if (!this.cards.has(number))
      this.cards.set(number, { state: 'inactive', balance: 0, points: 0 });
    return this.cards.get(number);
  }

  openShift(id) {
    this.shifts.set(id, { open: true, netSales: 0, netRedeems: 0, voids: 0 });
  }

  allows(type, number, amount) {
    const { state, balance, points } = this.card(number);
    if (state !== (type === 'sell' ? 'inactive' : 'active')) return false;
    if (type === 'redeem') return amount <= balance;
    if (type === 'visit') return true;
    if (type === 'rewardRedeem') return points >= REWARD_COST;
    return (
      amount >= TERMS.minLoad && amount <= TERMS.maxLoad && balance + amount <= TERMS.maxBalance
    );
  }

  book(id, shiftId, type, number, amount) {
    const money = { sell: amount, load: amount, redeem: -amount }[type] ?? 0;
    const points =
      { visit: Math.floor((amount * TERMS.pointsPerDollar) / 100), rewardRedeem: -REWARD_COST }[
        type
      ] ?? 0;
    const row = { id, shiftId, type, number, money, points, voided: false };
    this.rows.push(row);
    this.apply(row, shiftId, 1);
    return row;
  }

  allowsVoid(row, shiftId, isManager) {
    const { balance, points } = this.card(row.number);
    const later = this.rows.slice(this.rows.indexOf(row) + 1);
    if (row.voided || (row.shiftId !== shiftId && !isManager)) return false;
    if (row.type === 'sell')
      return !later.some((other) => other.number === row.number && !other.voided);
    return balance >= row.money && points >= row.points;
  }

  void(row, voidersShiftId) {
    const shiftId = this.shifts.get(row.shiftId).open ? row.shiftId : voidersShiftId;
    row.voided = true;
    this.shifts.get(shiftId).voids++;
    this.apply(row, shiftId, -1);
  }

  apply(row, shiftId, sign) {
    const [card, shift] = [this.card(row.number), this.shifts.get(shiftId)];
    card.balance += sign * row.money;
    card.points += sign * row.points;
    if (row.type === 'sell') card.state = sign > 0 ? 'active' : 'inactive';
    if (row.money > 0) shift.netSales += sign * row.money;
    else shift.netRedeems -= sign * row.money;
  }
}
