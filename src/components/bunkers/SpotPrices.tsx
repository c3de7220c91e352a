import { formatChange, formatPrice } from '../../../domain/bunkers/format';
import { GRADES } from '../../../domain/bunkers/grades';
import type { BunkerPrice } from '../../../domain/bunkers/prices';
import type { Quote } from '../../../domain/costs/teamFigures';
import { formatDay } from '../../../domain/format';
import { DAY } from '../../../domain/time';
import { usePalette } from '../../styles';
import { FigureGrid, FigureTile, Notice, Section, Txt } from '../common';
import { gradeColour } from './gradeColours';

/** Longer than any weekend with its holidays. */
const OLD_AFTER = 6 * DAY;

function describeChange({ priceUsdT, previous }: BunkerPrice): string | null {
  if (!previous) return null;
  const change = priceUsdT - previous.priceUsdT;
  return `${change === 0 ? 'No change' : formatChange(change)} since ${formatDay(previous.date)}`;
}

function captionOf(market: BunkerPrice | undefined, quote: Quote | undefined): string {
  const lines = quote
    ? [
        `Our quote, ${formatDay(quote.date)}`,
        market && `Market ${formatPrice(market.priceUsdT)}, ${formatDay(market.date)}`,
      ]
    : [market && `Price date ${formatDay(market.date)}`, market && describeChange(market)];
  return lines.filter(Boolean).join('\n');
}

/** A team's own quote takes the place of the market price. */
export function SpotPrices({ prices, quotes }: { prices: BunkerPrice[]; quotes: Quote[] }) {
  const palette = usePalette();
  const sources = [...new Set(prices.map(({ source }) => source))];
  const old = prices.filter(({ date }) => Date.now() - Date.parse(date) > OLD_AFTER);
  return (
    <Section title="Spot prices, USD/t">
      {old.length > 0 && (
        <Notice
          tone="warning"
          icon="clock-alert-outline"
          text={`No recent market price for ${old.map(({ grade }) => grade).join(', ')}. Check the dates.`}
        />
      )}
      <FigureGrid>
        {GRADES.map(grade => {
          const market = prices.find(price => price.grade === grade);
          const quote = quotes.find(price => price.grade === grade);
          const price = quote ?? market;
          if (!price) return null;
          return (
            <FigureTile
              key={grade}
              label={grade}
              value={formatPrice(price.priceUsdT)}
              caption={captionOf(market, quote)}
              edge={gradeColour(grade, palette)}
            />
          );
        })}
      </FigureGrid>
      {sources.length > 0 && (
        <Txt variant="caption" quiet>
          Source: {sources.join(', ')}
        </Txt>
      )}
    </Section>
  );
}
