import { maskCard, showMoney, showPoints } from '@giftcards/rules';
import { Command } from 'commander';
import { cardNumberArgument, run } from './settings';
import { say } from './terminal';

function freezing(name: string, frozen: boolean, description: string): Command {
  return new Command(name)
    .description(description)
    .argument('<number...>', 'the card number, with or without its spaces')
    .action(async (groups: string[], _options: object, command: Command) => {
      const number = cardNumberArgument(groups);
      const card = await run(command, 'setFrozen', { number, frozen });
      const standing = `${card.changed ? 'is now' : 'was already'} ${frozen ? 'frozen' : card.state}`;
      const holds = `${showMoney(card.balance, card.currency)} and ${showPoints(card.points)}`;
      say(`${card.merchantCode} card ${maskCard(number.slice(-4))} ${standing}, with ${holds}.`);
    });
}

export const freezeCommand = freezing('freeze', true, 'stop a card from being used');
export const unfreezeCommand = freezing(
  'unfreeze',
  false,
  'return a frozen card to its earlier state',
);
