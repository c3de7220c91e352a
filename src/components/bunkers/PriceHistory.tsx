import { useMemo, useState } from 'react';
import { formatPrice } from '../../../domain/bunkers/format';
import { GRADES } from '../../../domain/bunkers/grades';
import type { PastPrice } from '../../../domain/bunkers/prices';
import { formatDay } from '../../../domain/format';
import { formatNumber } from '../../../domain/text';
import { DAY, isoTime } from '../../../domain/time';
import { usePastPricesQuery } from '../../store/bunkersApi';
import { usePalette } from '../../styles';
import { LineChart } from '../charts/LineChart';
import { nearestPoint } from '../charts/scale';
import { Card, Chip, Dot, Inline, Section, Txt } from '../common';
import { gradeColour } from './gradeColours';

const SPANS = [
  { days: 30, label: '1 month' },
  { days: 91, label: '3 months' },
  { days: 365, label: '1 year' },
];

const formatTime = (time: number) => formatDay(isoTime(time));

function Chart({ history, days }: { history: PastPrice[]; days: number }) {
  const palette = usePalette();
  const [picked, setPicked] = useState<number>();
  const latest = Date.parse(history[history.length - 1].date);
  const series = useMemo(
    () =>
      GRADES.map(grade => ({
        name: grade,
        colour: gradeColour(grade, palette),
        points: history
          .filter(price => price.grade === grade)
          .map(({ date, priceUsdT }) => ({ x: Date.parse(date), y: priceUsdT }))
          .filter(({ x }) => x >= latest - days * DAY),
      })).filter(({ points }) => points.length > 0),
    [history, latest, days, palette],
  );
  const everyPoint = series.flatMap(({ points }) => points);
  const day = nearestPoint(everyPoint, picked ?? latest)?.x ?? latest;

  return (
    <Card>
      <Txt variant="label">{formatTime(day)}</Txt>
      <Inline wrap gap="md">
        {series.map(({ name, colour, points }) => {
          const price = points.find(({ x }) => x === day);
          return (
            <Inline key={name} gap="xs">
              <Dot colour={colour} size={8} />
              <Txt variant="caption">
                {name} {price ? formatPrice(price.y) : '–'}
              </Txt>
            </Inline>
          );
        })}
      </Inline>
      <LineChart
        label={`Spot prices up to ${formatTime(latest)}`}
        series={series}
        formatX={formatTime}
        formatY={price => formatNumber(price, 1)}
        cursorX={day}
        onPick={setPicked}
      />
    </Card>
  );
}

/** Draws nothing until there are prices of more than one day. */
export function PriceHistory({ locode }: { locode: string }) {
  const history = usePastPricesQuery(locode).currentData?.items ?? [];
  const [days, setDays] = useState(SPANS[1].days);
  if (history.every(({ date }) => date === history[0].date)) return null;
  return (
    <Section title="History, USD/t">
      <Inline wrap role="radiogroup" aria-label="Period">
        {SPANS.map(span => (
          <Chip
            key={span.days}
            role="radio"
            label={span.label}
            chosen={span.days === days}
            onPress={() => setDays(span.days)}
          />
        ))}
      </Inline>
      <Chart history={history} days={days} />
    </Section>
  );
}
