import { useState } from 'react';
import { formatFieldValue } from '../../../domain/fields';
import type {
  Candidate,
  Picks,
  PreviewRow,
  SheetField,
  SheetPreview,
} from '../../../domain/sheets';
import { Card, Column, Icon, Row, Section, TabChips, Touch, Txt } from '../../components/common';
import { radius, space, themedStyles, TOUCH_TARGET, usePalette } from '../../styles';
import { FirstFew } from './FirstFew';

const GROUPS = [
  { value: 'matched', label: 'Matched', advice: 'These will be imported.' },
  {
    value: 'ambiguous',
    label: 'Ambiguous',
    advice: 'Choose which is meant, or a row is left out.',
  },
  { value: 'unknown', label: 'Unknown', advice: 'These are left out.' },
] as const;

function Option(props: { candidate: Candidate; chosen: boolean; onPress(): void }) {
  const { candidate, chosen, onPress } = props;
  const { link } = usePalette();
  return (
    <Touch role="radio" aria-checked={chosen} onPress={onPress} style={useStyles().option}>
      <Icon
        name={chosen ? 'radiobox-marked' : 'radiobox-blank'}
        colour={chosen ? link : undefined}
      />
      <Column fill gap="none">
        <Txt variant="label">{candidate.name}</Txt>
        {!!candidate.caption && (
          <Txt variant="small" quiet>
            {candidate.caption}
          </Txt>
        )}
      </Column>
    </Touch>
  );
}

const LEAVE_OUT: Candidate = { id: '', name: 'Leave this row out', caption: '' };

interface RowProps {
  entry: PreviewRow;
  fields: SheetField[];
  picked?: string;
  onPick(id: string): void;
}

function SheetRow({ entry, fields, picked = LEAVE_OUT.id, onPick }: RowProps) {
  const { row, text, status, candidates, reason } = entry;
  const place = (
    <Txt variant="caption" quiet>
      Row {row}
    </Txt>
  );
  if (status === 'unknown') return <Row title={text || 'Empty'} caption={reason} detail={place} />;
  if (status === 'matched') {
    const [{ name, caption }] = candidates;
    const read = fields.flatMap((field, at) => formatFieldValue(field, entry.values[at]) ?? []);
    return <Row title={name} caption={`${caption}\n${read.join(' · ')}`.trim()} detail={place} />;
  }
  return (
    <Card role="radiogroup" aria-label={`Row ${row}, ${text}`}>
      <Column gap="none">
        <Txt variant="row">{text}</Txt>
        <Txt variant="small" quiet>
          Row {row} · {reason}
        </Txt>
      </Column>
      {[...candidates, LEAVE_OUT].map(candidate => (
        <Option
          key={candidate.id}
          candidate={candidate}
          chosen={candidate.id === picked}
          onPress={() => onPick(candidate.id)}
        />
      ))}
    </Card>
  );
}

interface Props {
  preview: SheetPreview;
  picks: Picks;
  onPick(picks: Picks): void;
}

export function PreviewRows({ preview: { rows, fields }, picks, onPick }: Props) {
  const placesOf = (wanted: string) => [...rows.keys()].filter(at => rows[at].status === wanted);
  const [status, setStatus] = useState(placesOf('ambiguous').length > 0 ? 'ambiguous' : 'matched');
  const places = placesOf(status);
  const choices = GROUPS.map(group => ({ ...group, count: placesOf(group.value).length }));

  return (
    <Section title="Rows">
      <TabChips<string> label="Rows" choices={choices} value={status} onChange={setStatus} />
      <Txt variant="small" quiet>
        {places.length > 0
          ? GROUPS.find(group => group.value === status)?.advice
          : `No row is ${status}.`}
      </Txt>
      <FirstFew key={status} items={places} atFirst={20}>
        {at => (
          <SheetRow
            key={at}
            entry={rows[at]}
            fields={fields}
            picked={picks[at]}
            onPick={id => onPick({ ...picks, [at]: id })}
          />
        )}
      </FirstFew>
    </Section>
  );
}

const useStyles = themedStyles(palette => ({
  option: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    backgroundColor: palette.page,
  },
}));
