import { useState } from 'react';
import type { RouteResult, RouteVariant } from '../../../domain/routes/route';
import { etsLines } from '../../../domain/routes/wording';
import { Button, Card, Column, DetailRow, Section, Txt } from '../../components/common';
import { PortPickerSheet } from '../../components/ports/PortPickerSheet';
import { usePalette } from '../../styles';
import { usePort } from './useRoutePlan';

interface Props {
  result: RouteResult;
  variant: RouteVariant;
  onLastPort(locode: string): void;
}

export function EtsLine({ result: { ets, lastPortLocode }, variant, onLastPort }: Props) {
  const [picking, setPicking] = useState(false);
  const lastPort = usePort(lastPortLocode);
  const label = lastPortLocode ? 'Change last port' : 'Set last port';
  return (
    <Section
      title="EU ETS"
      action={<Button kind="plain" label={label} onPress={() => setPicking(true)} />}
    >
      <Card role="group" aria-label="EU ETS" style={{ backgroundColor: usePalette().page }}>
        <DetailRow label="Last port of call" value={lastPort?.name ?? lastPortLocode} />
        {etsLines(ets, variant).map(({ when, share, owed }) => (
          <Column key={when} gap="sm">
            {when && <Txt variant="label">{when}</Txt>}
            <DetailRow label="Share" value={share} />
            <DetailRow label="Allowances owed" value={owed} />
          </Column>
        ))}
        {ets.reasons.length > 0 && (
          <Txt variant="caption" quiet>
            {ets.reasons.join(' ')}
          </Txt>
        )}
      </Card>
      {picking && (
        <PortPickerSheet
          title="Last port of call"
          onClose={() => setPicking(false)}
          onPick={({ locode }) => {
            setPicking(false);
            onLastPort(locode);
          }}
        />
      )}
    </Section>
  );
}
