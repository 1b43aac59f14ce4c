// A type of the table that lacks a string fails the build. A newer server's type is spelled out.
import { isCounterType, isOperationType, type CardOperation } from '@giftcards/rules';
import { i18n } from '../i18n';

const { t } = i18n;

/** "dormancyFee" is "dormancy fee". */
const spelled = (type: string): string => type.replace(/[A-Z]/g, ' $&').toLowerCase();
const capitalized = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);
const isCardOperation = (type: string): type is CardOperation =>
  isCounterType(type) && type !== 'void';

export function typeLabel(type: string, { plural = false } = {}): string {
  if (!isOperationType(type)) return capitalized(spelled(type));
  return plural && isCounterType(type) ? t(`types.plural.${type}`) : t(`types.${type}`);
}

export function voidLabel(type: string, { plural = false } = {}): string {
  if (!isCardOperation(type)) return t('types.voidOfOther', { type: spelled(type) });
  return plural ? t(`types.voided.${type}`) : t(`types.voidOf.${type}`);
}
