/** Products can be withdrawn, and a card's rewards are listed with its visits. */
export const LOYALTY_SCHEMA = `
alter table products add column active boolean not null default true;

create index points_by_card on transactions (merchant_id, card_number, seq)
  where type in ('visit', 'rewardRedeem') or voids_type in ('visit', 'rewardRedeem');
drop index visits_by_card;
`;
