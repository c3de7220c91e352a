import dayjs from 'dayjs';
import { GRADES } from '../../domain/bunkers/grades';
import type { NewPrices, PortPrices } from '../../domain/bunkers/prices';
import { DAY, isoTime } from '../../domain/time';
import { seededRandom } from '../random';
import type { SampleWorld } from './world';

const SOURCE = 'Simulated';
const HISTORY_DAYS = 365;
const FORWARD_MONTHS = [1, 2, 3, 4, 5, 6];
const USUAL_PRICE = { VLSFO: 545, HSFO: 455, MGO: 745 };
/** Dollars a tonne over the usual price. */
const PREMIUMS = {
  NLRTM: -25,
  BEANR: -22,
  DEHAM: -8,
  GIGIB: 10,
  GRPIR: 28,
  AEFJR: 4,
  SGSIN: 12,
  HKHKG: 24,
  CNSHA: 22,
  KRPUS: 40,
  ZADUR: 85,
  BRSSZ: 25,
  USHOU: -10,
  USNYC: 18,
  USLAX: 70,
};

/** A function of the day alone, so that each start continues the same history. */
const marketOn = (day: number) =>
  1 + 0.07 * Math.sin(day / 47) + 0.025 * Math.sin(day / 9) + 0.012 * seededRandom(day).next();

const toQuarters = (usd: number) => Math.round(usd * 4) / 4;

function pricesAt(locode: string, premium: number): NewPrices['items'] {
  const today = Math.floor(Date.now() / DAY);
  const tradingDays = Array.from({ length: HISTORY_DAYS }, (_, ago) => today - ago).filter(
    day => new Date(day * DAY).getUTCDay() % 6 !== 0,
  );
  return tradingDays.flatMap((day, ago) =>
    GRADES.map((grade, lag) => {
      const date = isoTime(day * DAY).slice(0, 10);
      const spot = (USUAL_PRICE[grade] + premium) * marketOn(day - 3 * lag);
      const forward = (ago === 0 ? FORWARD_MONTHS : []).map(ahead => ({
        month: dayjs(date).add(ahead, 'month').format('YYYY-MM'),
        priceUsdT: toQuarters(spot * (1 - 0.006 * ahead)),
      }));
      return { locode, grade, date, priceUsdT: toQuarters(spot), forward };
    }),
  );
}

/** A port for which the developer has imported prices is left alone. */
export async function seed({ operator, analyst }: SampleWorld): Promise<void> {
  const items: NewPrices['items'] = [];
  for (const [locode, premium] of Object.entries(PREMIUMS)) {
    const known = await analyst.get<PortPrices>(`/ports/${locode}/bunkers`);
    if (known.items.every(({ source }) => source === SOURCE))
      items.push(...pricesAt(locode, premium));
  }
  if (items.length > 0) await operator.post('/operator/bunkers', { source: SOURCE, items });
}
