import { useEffect, useState } from 'react';
import { REACH_SPEED_KN } from '../../../domain/ports/arrivals';
import { speedSchema } from '../../../domain/routes/figures';
import { DAY, HOUR, isoTime } from '../../../domain/time';
import { useDebounced } from '../../hooks/useDebounced';
import { useScreenNavigation, useScreenParams } from '../../hooks/useScreen';
import { useFormat } from '../../hooks/useSession';

const USUAL_NOTICE_MS = 5 * DAY;

/** The deadline and speed as they are typed. Once both are valid, they are kept in the address. */
export function useReachTerms() {
  const format = useFormat();
  const { setParams } = useScreenNavigation<'Reach'>();
  const params = useScreenParams<'Reach'>();
  const [deadline, setDeadline] = useState(() => {
    const usual = Math.ceil((Date.now() + USUAL_NOTICE_MS) / HOUR) * HOUR;
    return format.toField(Date.parse(params.by ?? '') || usual, 'datetime');
  });
  const [speed, setSpeed] = useState(params.speedKn ?? String(REACH_SPEED_KN));

  const at = format.fromField(useDebounced(deadline));
  const knots = speedSchema.safeParse(useDebounced(speed));
  const by = at > Date.now() ? isoTime(at) : undefined;
  const speedKn = knots.data?.toString();
  useEffect(() => {
    if (by && speedKn) setParams({ by, speedKn });
  }, [setParams, by, speedKn]);

  return {
    terms: by && speedKn ? { by, speedKn } : undefined,
    deadlineField: {
      value: deadline,
      onChange: setDeadline,
      error: by ? undefined : 'Choose a time that is still to come',
    },
    speedField: { value: speed, onChangeText: setSpeed, error: knots.error?.issues[0].message },
  };
}
