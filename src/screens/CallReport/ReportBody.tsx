import {
  type CallReport,
  localTime,
  movementsOf,
  outcomeOf,
  REPORT_CAVEAT,
  staysOf,
} from '../../../domain/callReport';
import { countOf } from '../../../domain/text';
import { vesselIdentity } from '../../../domain/vessels/vessel';
import {
  Card,
  DetailRow,
  FigureGrid,
  FigureTile,
  Inline,
  Pill,
  Row,
  Section,
  Toggle,
  Txt,
} from '../../components/common';
import { NoteFrame } from '../../components/notes/NoteFrame';
import { serverPhotos } from '../../components/notes/PhotoGrid';

interface Props {
  report: CallReport;
  portNotes: boolean;
  onPortNotes(included: boolean): void;
}

function Movements({ report }: Pick<Props, 'report'>) {
  return (
    <Section title="Movements">
      {movementsOf(report).map(({ label, remark, local, utc }, index) => (
        <Card key={index}>
          <DetailRow label={label} value={local} note={utc === local ? undefined : utc} />
          {!!remark && (
            <Inline>
              <Pill label={remark} />
            </Inline>
          )}
        </Card>
      ))}
      <Txt variant="caption" quiet>
        {REPORT_CAVEAT}
      </Txt>
    </Section>
  );
}

function Notes({ report, portNotes, onPortNotes }: Props) {
  const include = `Include ${countOf(report.portNoteCount, 'note')} on ${report.portName}`;
  return (
    <Section title="Notes and photos">
      {report.portNoteCount > 0 && (
        <Row
          title={include}
          caption="From the same time, but perhaps about other ships"
          controls={<Toggle label={include} value={portNotes} onChange={onPortNotes} />}
        />
      )}
      {report.notes.map(note => (
        <NoteFrame
          {...note}
          key={note.id}
          byline={`${localTime(note.createdAt, report)} · ${note.subjectName}`}
          photos={serverPhotos(note.photoKeys)}
        />
      ))}
      {report.notes.length === 0 && (
        <Txt variant="small" quiet>
          Notes written on the vessel during this stay appear here.
        </Txt>
      )}
    </Section>
  );
}

export function ReportBody(props: Props) {
  const { report } = props;
  return (
    <>
      <Txt selectable variant="small" quiet>
        {vesselIdentity(report.vessel)}
      </Txt>
      <FigureGrid>
        {staysOf(report).map(stay => (
          <FigureTile key={stay.label} {...stay} />
        ))}
      </FigureGrid>
      <Movements report={report} />
      {report.tasks.length > 0 && (
        <Section title="Tasks">
          {report.tasks.map(task => (
            <Row
              key={task.id}
              icon={task.completedAt ? 'check-circle' : 'circle-outline'}
              title={task.title}
              caption={outcomeOf(task, report)}
            />
          ))}
        </Section>
      )}
      <Notes {...props} />
    </>
  );
}
