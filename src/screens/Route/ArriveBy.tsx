import { useState } from 'react';
import { FASTEST_KN, SLOWEST_KN, speedToArrive } from '../../../domain/routes/figures';
import type { RouteResult, RouteVariant } from '../../../domain/routes/route';
import { DateField, Notice } from '../../components/common';
import { useFormat } from '../../hooks/useSession';

interface Props {
  result: RouteResult;
  variant: RouteVariant;
  onSpeed(speedKn: number): void;
}

function SpeedNeeded({ result, variant, onSpeed, by }: Props & { by: number }) {
  const format = useFormat();
  const neededKn = speedToArrive(variant.distanceNm, Date.parse(result.departUtc), by);
  if (neededKn === null) return <Notice tone="warning" text="That time has passed." />;
  const text = `${format.speed(neededKn)} needed to arrive by ${format.dateTime(by)}`;
  if (neededKn > FASTEST_KN) return <Notice tone="warning" text={`Out of reach: ${text}`} />;
  const speedKn = Math.max(SLOWEST_KN, neededKn);
  const use = { label: 'Use this speed', onPress: () => onSpeed(speedKn) };
  return <Notice text={text} action={speedKn === result.speedKn ? undefined : use} />;
}

export function ArriveBy(props: Props) {
  const format = useFormat();
  const [by, setBy] = useState('');
  return (
    <>
      <DateField
        label="Arrive by"
        mode="datetime"
        hint={by ? undefined : 'Gives the speed needed on this route'}
        min={format.toField(props.result.departUtc, 'datetime')}
        value={by}
        onChange={setBy}
      />
      {!!by && <SpeedNeeded {...props} by={format.fromField(by)} />}
    </>
  );
}
