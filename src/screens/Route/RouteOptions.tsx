import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { GRADES } from '../../../domain/bunkers/grades';
import {
  CLOSED_BY_DEFAULT,
  PASSAGE_IDS,
  PASSAGE_NAMES,
  type PassageId,
} from '../../../domain/routes/passages';
import { namePassages } from '../../../domain/routes/wording';
import {
  Chip,
  ChoiceChips,
  Column,
  Icon,
  Inline,
  TextField,
  Touch,
  Txt,
} from '../../components/common';
import { TOUCH_TARGET } from '../../styles';
import { PortField } from './PortField';
import type { RoutePlan } from './useRoutePlan';

const GRADE_CHOICES = GRADES.map(grade => ({ value: grade, label: grade }));
const OPEN_BY_DEFAULT = PASSAGE_IDS.filter(passage => !CLOSED_BY_DEFAULT.includes(passage)).sort(
  (a, b) => PASSAGE_NAMES[a].localeCompare(PASSAGE_NAMES[b]),
);

interface PassageProps {
  form: RoutePlan['form'];
  name: 'avoid' | 'allow';
  label: string;
  passages: readonly PassageId[];
}

function PassageChips({ form, name, label, passages }: PassageProps) {
  const chosen = form.values[name];
  const toggle = (toggled: PassageId) =>
    form.set(
      name,
      passages.filter(passage => chosen.includes(passage) !== (passage === toggled)),
    );
  return (
    <Column gap="xs">
      <Txt variant="label">{label}</Txt>
      <Inline wrap role="group" aria-label={label}>
        {passages.map(passage => (
          <Chip
            key={passage}
            label={PASSAGE_NAMES[passage]}
            chosen={chosen.includes(passage)}
            onPress={() => toggle(passage)}
          />
        ))}
      </Inline>
    </Column>
  );
}

function summaryOf({ grade, avoid, allow, draughtM, lastPortLocode }: RoutePlan['values']): string {
  const parts = [
    grade,
    avoid.length > 0 ? `avoiding ${namePassages(avoid)}` : 'no passages avoided',
    allow.length > 0 && `allowing ${namePassages(allow)}`,
    draughtM && `draught ${draughtM} m`,
    lastPortLocode && `last port ${lastPortLocode}`,
  ];
  return parts.filter(Boolean).join(' · ');
}

/** The choices that most voyages leave alone, folded behind a summary. */
export function RouteOptions({ plan: { form, values, vessel } }: { plan: RoutePlan }) {
  const [opened, setOpened] = useState(false);
  const open = opened || !!form.errorOf('draughtM');
  return (
    <>
      <Touch aria-expanded={open} onPress={() => setOpened(!open)} style={styles.summary}>
        <Column fill gap="none">
          <Txt variant="label">Fuel, passages and draught</Txt>
          <Txt variant="small" quiet>
            {summaryOf(values)}
          </Txt>
        </Column>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} />
      </Touch>
      {open && (
        <>
          <ChoiceChips
            label="Fuel grade"
            choices={GRADE_CHOICES}
            value={values.grade}
            onChange={grade => form.set('grade', grade)}
          />
          <PassageChips
            form={form}
            name="avoid"
            label="Passages to avoid"
            passages={OPEN_BY_DEFAULT}
          />
          <PassageChips form={form} name="allow" label="Also allow" passages={CLOSED_BY_DEFAULT} />
          <TextField
            label="Draught"
            unit="m"
            inputMode="decimal"
            placeholder={vessel?.position?.draughtM?.toString()}
            hint="Rules out shallow passages. Left empty, her reported draught counts."
            {...form.field('draughtM')}
            onChangeText={text => form.set('draughtM', text || undefined)}
          />
          <PortField
            optional
            form={form}
            name="lastPortLocode"
            label="Last port of call"
            placeholder={values.fromLocode ? 'The starting port' : 'From her port calls'}
            hint="Sets the EU ETS share. A stop only for bunkers does not count."
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', minHeight: TOUCH_TARGET },
});
