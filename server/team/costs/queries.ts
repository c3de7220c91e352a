import type { Grade } from '../../../domain/bunkers/grades';
import type {
  NewPerformance,
  NewRates,
  Performance,
  Quote,
  Rates,
} from '../../../domain/costs/teamFigures';
import { type Db, execute, maybeRow, row, rows } from '../../core/database';

const QUOTE = 'locode, grade, price_usd_t AS "priceUsdT", date, supplier';
const PERFORMANCE = `speed_kn AS "speedKn", consumption_t_per_day AS "consumptionTPerDay", grade,
  basis, updated_at AS "updatedAt"`;
const RATES =
  'allowance_eur AS "allowanceEur", usd_per_eur AS "usdPerEur", updated_at AS "updatedAt"';

export const listQuotes = (db: Db, teamId: string, locode: string) =>
  rows<Quote>(
    db,
    `SELECT ${QUOTE} FROM bunker_quotes WHERE team_id = $1 AND locode = $2 ORDER BY grade DESC`,
    [teamId, locode],
  );

export const saveQuote = (db: Db, teamId: string, quote: Quote) =>
  row<Quote>(
    db,
    `INSERT INTO bunker_quotes (team_id, locode, grade, price_usd_t, date, supplier)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (team_id, locode, grade) DO UPDATE SET price_usd_t = $4, date = $5, supplier = $6
     RETURNING ${QUOTE}`,
    [teamId, quote.locode, quote.grade, quote.priceUsdT, quote.date, quote.supplier],
  );

export const deleteQuote = (db: Db, teamId: string, locode: string, grade: Grade) =>
  execute(db, 'DELETE FROM bunker_quotes WHERE team_id = $1 AND locode = $2 AND grade = $3', [
    teamId,
    locode,
    grade,
  ]);

export const findPerformance = (db: Db, teamId: string, vesselId: string) =>
  maybeRow<Performance>(
    db,
    `SELECT ${PERFORMANCE} FROM vessel_performance WHERE team_id = $1 AND vessel_id = $2`,
    [teamId, vesselId],
  );

export const savePerformance = (db: Db, teamId: string, vesselId: string, given: NewPerformance) =>
  row<Performance>(
    db,
    `INSERT INTO vessel_performance
       (team_id, vessel_id, speed_kn, consumption_t_per_day, grade, basis, updated_at)
     VALUES ($1, $2, $3, $4, $5, $6, now())
     ON CONFLICT (team_id, vessel_id) DO UPDATE
       SET speed_kn = $3, consumption_t_per_day = $4, grade = $5, basis = $6, updated_at = now()
     RETURNING ${PERFORMANCE}`,
    [teamId, vesselId, given.speedKn, given.consumptionTPerDay, given.grade, given.basis],
  );

export const deletePerformance = (db: Db, teamId: string, vesselId: string) =>
  execute(db, 'DELETE FROM vessel_performance WHERE team_id = $1 AND vessel_id = $2', [
    teamId,
    vesselId,
  ]);

export const findRates = (db: Db, teamId: string) =>
  maybeRow<Rates>(db, `SELECT ${RATES} FROM allowance_rates WHERE team_id = $1`, [teamId]);

export const saveRates = (db: Db, teamId: string, { allowanceEur, usdPerEur }: NewRates) =>
  row<Rates>(
    db,
    `INSERT INTO allowance_rates (team_id, allowance_eur, usd_per_eur, updated_at)
     VALUES ($1, $2, $3, now())
     ON CONFLICT (team_id) DO UPDATE SET allowance_eur = $2, usd_per_eur = $3, updated_at = now()
     RETURNING ${RATES}`,
    [teamId, allowanceEur, usdPerEur],
  );
