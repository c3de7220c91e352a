import { type Grade, GRADES } from '../../../domain/bunkers/grades';
import type { BunkerPrice, PastPrice } from '../../../domain/bunkers/prices';
import { type Db, inTransaction, type Pool, rows } from '../../core/database';
import { notifyServers } from '../../core/signals';

export const PRICES_CHANGED = 'bunkers';
export const SPOT = '';

export interface PriceEntry {
  locode: string;
  grade: Grade;
  date: string;
  /** The month of delivery, or SPOT. */
  month: string;
  priceUsdT: number;
  source: string;
}

export const keyOf = ({ locode, grade, date, month }: PriceEntry): string =>
  `${locode} ${grade} ${date} ${month}`.trim();

/** A price given again for the same day corrects the earlier one. The keys must be distinct. */
export const savePrices = (pool: Pool, entries: PriceEntry[]) =>
  inTransaction(pool, async tx => {
    await tx.query(
      `INSERT INTO bunker_prices (locode, grade, date, month, price_usd_t, source)
       SELECT * FROM json_to_recordset($1)
         AS entry(locode text, grade text, date date, month text, "priceUsdT" numeric, source text)
       ON CONFLICT (locode, grade, date, month)
         DO UPDATE SET price_usd_t = excluded.price_usd_t, source = excluded.source`,
      [JSON.stringify(entries)],
    );
    await notifyServers(tx, { topic: PRICES_CHANGED });
  });

/** The last spot price of each grade, with the one before it and the last forward curve. */
export const latestPrices = (db: Db, locode: string) =>
  rows<BunkerPrice>(
    db,
    `SELECT spot.locode, spot.grade, spot.price_usd_t AS "priceUsdT", spot.date, spot.source,
       (SELECT json_build_object('date', date, 'priceUsdT', price_usd_t) FROM bunker_prices
        WHERE locode = $1 AND grade = spot.grade AND month = '' AND date < spot.date
        ORDER BY date DESC LIMIT 1) AS previous,
       coalesce(curve.months, '[]') AS forward, curve.date AS "forwardDate"
     FROM unnest($2::text[]) WITH ORDINALITY AS wanted(grade, place)
     JOIN LATERAL (
       SELECT * FROM bunker_prices WHERE locode = $1 AND grade = wanted.grade AND month = ''
       ORDER BY date DESC LIMIT 1
     ) spot ON true
     LEFT JOIN LATERAL (
       SELECT date,
         json_agg(json_build_object('month', month, 'priceUsdT', price_usd_t) ORDER BY month) AS months
       FROM bunker_prices
       WHERE locode = $1 AND grade = spot.grade AND month >= to_char(spot.date, 'YYYY-MM')
       GROUP BY date ORDER BY date DESC LIMIT 1
     ) curve ON true
     ORDER BY wanted.place`,
    [locode, GRADES],
  );

/** Spot prices of the year up to the port's latest, oldest first. */
export const pastPrices = (db: Db, locode: string) =>
  rows<PastPrice>(
    db,
    `SELECT grade, date, price_usd_t AS "priceUsdT" FROM bunker_prices
     WHERE locode = $1 AND month = ''
       AND date >= (SELECT max(date) - 365 FROM bunker_prices WHERE locode = $1)
     ORDER BY date, grade`,
    [locode],
  );

/** Steps from port to port through the index, so that years of history cost nothing. */
export async function pricedLocodes(db: Db): Promise<Set<string>> {
  const found = await rows<{ locode: string }>(
    db,
    `WITH RECURSIVE priced AS (
       SELECT min(locode) AS locode FROM bunker_prices WHERE month = ''
       UNION ALL
       SELECT (SELECT min(locode) FROM bunker_prices WHERE month = '' AND locode > priced.locode)
       FROM priced WHERE locode IS NOT NULL
     )
     SELECT locode FROM priced WHERE locode IS NOT NULL`,
  );
  return new Set(found.map(({ locode }) => locode));
}
