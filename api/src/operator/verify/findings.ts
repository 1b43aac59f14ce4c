/** Something wrong. Every check yields these, most of them straight from SQL. */
export interface Finding {
  merchant_id?: string;
  card?: string | null;
  fault: string;
}

/** SQL for when a row is wrong, and SQL for the words that say so. */
export type Rule = [isWrong: string, fault: string];

export function wrongIf(isWrong: string, fault: string): Rule {
  return [isWrong, `'${fault.replaceAll("'", "''")}'`];
}

export function agrees(figure: string, stored: string, truth: string, source = 'the ledger'): Rule {
  const shown = (value: string): string => `coalesce((${value})::text, 'missing')`;
  return [
    `(${stored}) is distinct from (${truth})`,
    `'${figure} is ' || ${shown(stored)} || '; ${source} says ' || ${shown(truth)}`,
  ];
}

/** A time as the API writes it. */
export function isoTime(column: string): string {
  return `to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** A query for each rule that each row breaks. `names` gives `merchant_id`, `card` and a subject. */
export function brokenRules(names: [string, string, string], from: string, rules: Rule[]): string {
  const [merchant, card, subject] = names;
  const faults = rules.map(([isWrong, fault]) => `case when ${isWrong} then ${fault} end`);
  return `
    select ${merchant} as merchant_id, ${card} as card, concat_ws(': ', ${subject},
      unnest(array_remove(array[${faults.join(', ')}], null))) as fault
    from ${from} where ${rules.map(([isWrong]) => `(${isWrong})`).join(' or ')}`;
}
