import type { PortPrices } from '../../../domain/bunkers/prices';
import type { Port } from '../../../domain/ports/port';
import { useScreenNavigation } from '../../hooks/useScreen';
import { useFormat } from '../../hooks/useSession';
import { usePortPricesQuery } from '../../store/bunkersApi';
import { useQuotesQuery } from '../../store/costsApi';
import { Column, EmptyState, Loaded } from '../common';
import { TeamQuotes } from '../costs/TeamQuotes';
import { ForwardPrices } from './ForwardPrices';
import { PriceHistory } from './PriceHistory';
import { SpotPrices } from './SpotPrices';

function NoPrices({ port, nearest }: { port: Port; nearest: PortPrices['nearest'] }) {
  const navigation = useScreenNavigation();
  const format = useFormat();
  const empty = { icon: 'barrel-outline', title: `No market prices for ${port.name}` } as const;
  if (!nearest) {
    const text =
      'Whoever runs your server can load a price list. You can add your own quotes below.';
    return <EmptyState {...empty} text={text} />;
  }
  const { locode, name, distanceNm } = nearest;
  return (
    <EmptyState
      {...empty}
      text={`The nearest port with prices is ${name}, ${format.distance(distanceNm)} away in a straight line.`}
      action={{
        label: `Prices at ${name}`,
        onPress: () => navigation.push('Port', { locode, tab: 'bunkers' }),
      }}
    />
  );
}

export function PortBunkers({ port }: { port: Port }) {
  const prices = usePortPricesQuery(port.locode);
  const quotes = useQuotesQuery(port.locode).currentData?.items ?? [];
  return (
    <Loaded query={prices} what="The price list">
      {({ items, nearest }) => (
        <Column gap="gutter">
          {items.length + quotes.length > 0 && <SpotPrices prices={items} quotes={quotes} />}
          {items.length === 0 && <NoPrices port={port} nearest={nearest} />}
          <ForwardPrices prices={items} />
          {items.length > 0 && <PriceHistory locode={port.locode} />}
          <TeamQuotes locode={port.locode} quotes={quotes} />
        </Column>
      )}
    </Loaded>
  );
}
