import type { Grade } from '../../../domain/bunkers/grades';
import type { CostedRoute, VoyageCost } from '../../../domain/costs/voyageCost';
import { formatNumber } from '../../../domain/text';
import { usePalette } from '../../styles';
import { type Figure, type FigureRow, FigureTable } from '../charts/FigureTable';

type Priced = CostedRoute & VoyageCost;

const dollars = (usd: number | null, note?: string): Figure => ({
  text: usd === null ? '–' : formatNumber(usd),
  note,
});
const tonnes = (amount: number) => `${formatNumber(amount, 1)} t`;

export function CostTable({ grade, routes }: { grade: Grade; routes: Priced[] }) {
  const palette = usePalette();
  const totals = routes.flatMap(({ totalUsd }) => totalUsd ?? []);
  const lowest = routes.length > 1 && totals.length === routes.length ? Math.min(...totals) : null;

  function total({ totalUsd }: Priced): Figure {
    if (lowest === null || totalUsd === null) return dollars(totalUsd);
    if (totalUsd > lowest) return dollars(totalUsd, `+${formatNumber(totalUsd - lowest)}`);
    return { ...dollars(totalUsd, 'Cheapest'), colour: palette.tones.good.ink };
  }

  /** Leaves out a cost that no route has. */
  const line = (
    label: string,
    arises: (route: Priced) => boolean,
    figure: (route: Priced) => Figure,
  ) => (routes.some(arises) ? [{ label, figures: routes.map(figure) }] : []);

  const rows: FigureRow[] = [
    ...line(
      grade,
      route => route.fuelOilT > 0,
      route => dollars(route.fuelOilUsd, tonnes(route.fuelOilT)),
    ),
    ...line(
      'MGO',
      route => route.mgoT > 0,
      route => dollars(route.mgoUsd, tonnes(route.mgoT)),
    ),
    ...line(
      'EU ETS',
      route => route.allowances !== 0,
      ({ allowances, allowancesUsd }) =>
        dollars(allowancesUsd, allowances === null ? 'Share unknown' : tonnes(allowances)),
    ),
    {
      label: 'Hire',
      figures: routes.map(route => dollars(route.hireUsd, `${formatNumber(route.days, 1)} days`)),
    },
    ...line(
      'Canal dues',
      route => route.canals.length > 0,
      route => dollars(route.duesUsd),
    ),
    { label: 'Total', strong: true, figures: routes.map(total) },
  ];
  return (
    <FigureTable
      label="Cost of each route"
      headings={['USD', ...routes.map(({ name }) => name)]}
      rows={rows}
    />
  );
}
