import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { CallReport } from '../../../domain/callReport';
import { vesselTitle } from '../../../domain/vessels/vessel';
import { Button, Inline, Waiting } from '../../components/common';
import { Screen } from '../../components/Screen';
import { useFailureBanner } from '../../hooks/useBanner';
import { useScreenParams } from '../../hooks/useScreen';
import { useCredentials } from '../../hooks/useSession';
import { usePlatform } from '../../services/platform';
import { reportPath, useCallReportQuery } from '../../store/subjectWorkApi';
import { ReportBody } from './ReportBody';

const titleOf = ({ vessel, portName }: CallReport) => `${vesselTitle(vessel)} at ${portName}`;

/** A browser prints the page itself. A phone opens it in the system's viewer, to print or share. */
function PrintButtons({ report, path }: { report: CallReport; path: string }) {
  const { print, download } = usePlatform().files;
  const credentials = useCredentials();
  const showFailure = useFailureBanner();
  const [busy, setBusy] = useState(false);
  const fileName = `${titleOf(report)} ${report.visitAt.slice(0, 10)}.html`;

  function follow(work: Promise<void>) {
    setBusy(true);
    void work.catch(showFailure).then(() => setBusy(false));
  }
  const save = () => follow(download(credentials, { path, fileName, mime: 'text/html' }));

  if (!print) return <Button icon="printer" label="Open to print" busy={busy} onPress={save} />;
  const shared = { disabled: busy, style: styles.half };
  return (
    <Inline>
      <Button {...shared} kind="secondary" icon="download" label="Download" onPress={save} />
      <Button
        {...shared}
        icon="printer"
        label="Print"
        onPress={() => follow(print(credentials, path))}
      />
    </Inline>
  );
}

export function CallReportScreen() {
  const { id, visitAt } = useScreenParams<'CallReport'>();
  const [portNotes, setPortNotes] = useState(false);
  const choice = { id, visitAt, portNotes };
  const query = useCallReportQuery(choice);
  const report = query.data;

  return (
    <Screen
      title="Port call report"
      subtitle={report && titleOf(report)}
      footer={report && <PrintButtons report={report} path={reportPath(choice, '.html')} />}
    >
      {report ? (
        <ReportBody report={report} portNotes={portNotes} onPortNotes={setPortNotes} />
      ) : (
        <Waiting query={query} what="The report" />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 } });
