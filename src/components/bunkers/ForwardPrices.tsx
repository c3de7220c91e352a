import { formatMonth, formatPrice } from '../../../domain/bunkers/format';
import type { BunkerPrice } from '../../../domain/bunkers/prices';
import { formatDay } from '../../../domain/format';
import { FigureTable } from '../charts/FigureTable';
import { Card, Section, Txt } from '../common';

export function ForwardPrices({ prices }: { prices: BunkerPrice[] }) {
  const curves = prices.filter(({ forward }) => forward.length > 0);
  const months = new Set(curves.flatMap(({ forward }) => forward.map(({ month }) => month)));
  if (curves.length === 0) return null;

  const rows = [...months].sort().map(month => ({
    label: formatMonth(month),
    figures: curves.map(({ forward }) => {
      const price = forward.find(entry => entry.month === month);
      return { text: price ? formatPrice(price.priceUsdT) : '–' };
    }),
  }));
  return (
    <Section title="Forward months, USD/t">
      <Card>
        <FigureTable
          label="Forward months"
          headings={['Delivery', ...curves.map(({ grade }) => grade)]}
          rows={rows}
        />
        {curves.map(
          ({ grade, date, forwardDate }) =>
            !!forwardDate &&
            forwardDate !== date && (
              <Txt key={grade} variant="caption" quiet>
                The {grade} months were priced on {formatDay(forwardDate)}.
              </Txt>
            ),
        )}
      </Card>
    </Section>
  );
}
