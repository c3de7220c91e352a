import type { RouteResult, RouteVariant } from '../../../domain/routes/route';
import { formatDays, formatTonnes } from '../../../domain/routes/wording';
import { FigureGrid, FigureTile } from '../../components/common';
import { useFormat } from '../../hooks/useSession';

interface Props {
  result: RouteResult;
  variant: RouteVariant;
  colour: string;
}

export function VariantFigures({ result, variant, colour }: Props) {
  const format = useFormat();
  const inEcas = variant.ecaNm > 0 ? format.distance(variant.ecaNm) : 'None';
  const tiles = [
    { label: 'Distance', value: format.distance(variant.distanceNm), caption: `${inEcas} in ECAs` },
    { label: 'ETA', value: formatDays(variant.days), caption: format.dateTime(variant.etaUtc) },
    { label: 'Fuel', value: formatTonnes(variant.fuelT), caption: result.grade },
    { label: 'CO₂', value: formatTonnes(variant.co2T), caption: 'Whole route' },
  ];
  return (
    <FigureGrid>
      {tiles.map(tile => (
        <FigureTile key={tile.label} onCard edge={colour} {...tile} />
      ))}
    </FigureGrid>
  );
}
