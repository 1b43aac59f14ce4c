import { router } from 'expo-router';
import type { WriteResult } from '../api/calls';
import { loadBill, saveBill } from '../counter/savedBill';
import { send, useCounter } from '../counter/store';
import { reportProblem } from '../crash';
import { describeLink } from '../print/receiptFacts';
import { noteLateEffect } from '../reader/tapGuard';
import { mendSavedCards } from '../reads/cards';
import { rereadAll } from '../reads/readClient';
import { readShiftAhead, rememberShift } from '../reads/shifts';
import { useSession, type Workplace } from '../session/workplace';
import { noteShift } from '../session/workplaceSync';
import { acknowledge, startWriter } from '../writes/counterWriter';
import { useWrites } from '../writes/writeState';
import { parkWork, resumeWork } from './parkedWork';

/** Long enough for the screen to be drawn first. */
const READ_AHEAD_DELAY_MS = 400;

const openShiftId = (): string | undefined => useSession.getState().workplace?.shift?.id;

export function readOpenShiftSoon(): void {
  setTimeout(() => {
    const shiftId = openShiftId();
    if (shiftId) readShiftAhead(shiftId);
  }, READ_AHEAD_DELAY_MS);
}

function onBooked(written: WriteResult, earlier: boolean): void {
  noteLateEffect();
  if (written.kind === 'shift') {
    const { shift } = written;
    noteShift(shift);
    rememberShift(shift);
    // A close is made from its report, which stays on screen unless the app has restarted.
    if (shift.state === 'open') router.dismissTo('/');
    else if (earlier) router.push({ pathname: '/report', params: { shiftId: shift.id } });
    return acknowledge();
  }
  if (written.kind === 'link') {
    if (earlier) useWrites.setState({ news: describeLink(written.link) });
    else send({ type: 'linked', link: written.link });
    rereadAll();
    return acknowledge();
  }
  const { card } = useCounter.getState();
  send({ type: 'booked', written, earlier });
  // By now the receipt has taken the screen, so no read that is dropped here is in use.
  setTimeout(() => {
    mendSavedCards(written, earlier ? null : card);
    rereadAll();
  });
  readOpenShiftSoon();
}

/** Joins the counter to the session of whoever is at the tablet: their work, the bill and the changes. */
export function runCounter(workplace: Workplace): () => void {
  const merchantId = workplace.identity.merchant.id;
  const stops: (() => void)[] = [];
  let stopped = false;

  function start(): void {
    if (stopped) return;
    resumeWork(workplace);
    stops.push(
      useSession.subscribe((now, before) => {
        if (now.workplace && now.workplace.shift?.id !== before.workplace?.shift?.id)
          send({ type: 'shiftChanged' });
        if (now.workplace || !before.workplace) return;
        // A receipt that is parked has been seen, and is not for the next person.
        if (useCounter.getState().result) acknowledge();
        parkWork(before.workplace);
      }),
      useCounter.subscribe((now, before) => {
        if (now.bill !== before.bill) saveBill(merchantId, openShiftId(), now.bill);
        // Until the clerk has left a receipt, a restart shows it again.
        if (before.result && !now.result) acknowledge();
      }),
      startWriter(merchantId, onBooked),
    );
  }

  // The bill comes first, since a change left in doubt may be one of its payments.
  void loadBill(merchantId, workplace.shift?.id)
    .then((bill) => bill && !stopped && send({ type: 'billRestored', bill }), reportProblem)
    .then(start);
  return () => {
    stopped = true;
    stops.forEach((stop) => stop());
    send({ type: 'signedOut' });
  };
}
