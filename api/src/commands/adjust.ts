import { maskCard, MAX_AMOUNT, MAX_POINTS, reasonField } from '@giftcards/rules';
import { showMoney, showPoints } from '@giftcards/rules';
import { Command } from 'commander';
import { DatabaseUnavailable } from '../database/errors';
import { OperatorError } from '../operator/operatorError';
import { RelayCutShort } from '../operator/relay/taskRelay';
import { cardNumberArgument, numberFrom, run, signedAmount } from './settings';
import { say } from './terminal';

/** Unlike the other commands, this one would count twice if it were simply run again. */
function inDoubt(error: unknown): never {
  if (!(error instanceof RelayCutShort || error instanceof DatabaseUnavailable)) throw error;
  throw new OperatorError(
    "The database did not answer, so the adjustment may or may not be booked. Look at the card's history before you run this again.",
  );
}

async function adjust(
  groups: string[],
  { amount = 0, points = 0, reason }: { amount?: number; points?: number; reason: string },
  command: Command,
): Promise<void> {
  if (amount === 0 && points === 0) command.error('error: give --amount or --points, not zero');
  if (Math.abs(amount) > MAX_AMOUNT) command.error('error: --amount is too large');
  // Checked here because commander would print it, and a reason can hold a card number.
  const fault = reasonField.safeParse(reason).error?.issues[0]?.message;
  if (fault) command.error(`error: --reason ${fault}`);
  const adjustment = { cardNumber: cardNumberArgument(groups), amount, points, reason };
  const { merchantCode, currency, booked } = await run(command, 'adjustCard', adjustment).catch(
    inDoubt,
  );
  const changes = [
    amount !== 0 && showMoney(amount, currency, { plus: true }),
    points !== 0 && `${points < 0 ? '−' : '+'}${showPoints(Math.abs(points))}`,
  ];
  const holds = `${showMoney(booked.balanceAfter, currency)} and ${showPoints(booked.pointsAfter)}`;
  say(
    `${merchantCode} card ${maskCard(booked.cardLast4)} is adjusted by ${changes.filter(Boolean).join(' and ')}, and now has ${holds}. Reference ${booked.reference}.`,
  );
}

export const adjustCommand = new Command('adjust')
  .description("correct a card's balance or points, outside any shift")
  .argument('<number...>', 'the card number, with or without its spaces')
  .option('--amount <amount>', 'to add, as 12.50, or to take, as --amount=-12.50', signedAmount)
  .option('--points <n>', 'likewise', numberFrom(-MAX_POINTS, MAX_POINTS))
  .requiredOption('--reason <text>', 'why; it is kept with the entry')
  .action(adjust);
