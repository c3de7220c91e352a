import { Button, Column, Inline, Notice } from '../../components/common';
import { hasCode, messageOf } from '../../services/failure';
import type { Reading, SheetState } from './useSheetPreview';

const WAYS: [code: string, label: string, answer: Partial<Reading>][] = [
  ['ambiguous_dates', 'Day first (31/01)', { dates: 'day-first' }],
  ['ambiguous_dates', 'Month first (01/31)', { dates: 'month-first' }],
  ['ambiguous_decimal', 'Decimal point (1,234.5)', { decimal: 'point' }],
  ['ambiguous_decimal', 'Decimal comma (1.234,5)', { decimal: 'comma' }],
];

/** Why the sheet could not be read and, if it could be read two ways, a button for each. */
export function ReadingFailure({ sheet: { error, amend } }: { sheet: SheetState }) {
  if (!error) return null;
  const ways = WAYS.filter(([code]) => hasCode(error, code));
  if (ways.length === 0) return <Notice tone="error" text={messageOf(error)} />;
  return (
    <Column gap="sm">
      <Notice tone="warning" title="How is this sheet written?" text={messageOf(error)} />
      <Inline wrap>
        {ways.map(([, label, answer]) => (
          <Button key={label} kind="secondary" label={label} onPress={() => amend(answer)} />
        ))}
      </Inline>
    </Column>
  );
}
