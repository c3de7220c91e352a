import type { SheetProblem } from '../../../domain/sheets';
import { countOf } from '../../../domain/text';
import { Card, Column, Notice, Row, Toggle, Txt } from '../../components/common';
import { FirstFew } from './FirstFew';

interface Props {
  problems: SheetProblem[];
  accepted: boolean;
  onAccept(accepted: boolean): void;
}

export function Problems({ problems, accepted, onAccept }: Props) {
  const label = `Import without ${problems.length === 1 ? 'it' : 'them'}`;
  return (
    <Column gap="sm">
      <Notice
        tone="error"
        title={`${countOf(problems.length, 'cell')} cannot be used`}
        text="Correct the sheet and start again, or import the rest."
      />
      <Card>
        <FirstFew items={problems} atFirst={5}>
          {({ row, column, message }, index) => (
            <Txt key={index} variant="small">
              <Txt variant="label">{`Row ${row}${column === null ? '' : `, ${column}`}: `}</Txt>
              {message}
            </Txt>
          )}
        </FirstFew>
      </Card>
      <Row title={label} controls={<Toggle label={label} value={accepted} onChange={onAccept} />} />
    </Column>
  );
}
