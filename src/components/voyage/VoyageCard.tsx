import { StyleSheet } from 'react-native';
import type { Formatter } from '../../../domain/format';
import { PASSAGE_IDS, PASSAGE_NAMES } from '../../../domain/routes/passages';
import { formatNumber } from '../../../domain/text';
import type { VesselDetail } from '../../../domain/vessels/vessel';
import { useScreenNavigation } from '../../hooks/useScreen';
import { useFormat } from '../../hooks/useSession';
import { TOUCH_TARGET, textStyles, usePalette } from '../../styles';
import { Card, DetailRow, Section, Touch, Txt } from '../common';

const CONFIDENCE = { high: 'High', medium: 'Medium', low: 'Low' };
const LOAD = { laden: 'Laden', ballast: 'In ballast', unknown: null };
const MAXIMUM_DRAUGHT = {
  register: 'her registered maximum',
  observed: 'the deepest seen',
  typical: 'typical for her size',
};

function loadNote({ state, draftM, draftBasis }: VesselDetail, format: Formatter): string {
  if (!state.draughtM) return 'She reports no draught';
  if (!draftM || !draftBasis) return 'Her maximum draught is not known';
  const present = formatNumber(format.toLength(state.draughtM), 1);
  return `Draught ${present} of ${format.length(draftM)}, ${MAXIMUM_DRAUGHT[draftBasis]}`;
}

function etaNote({ state, position }: VesselDetail, format: Formatter): string | null {
  if (!state.predictedDestLocode) return null;
  if (!state.etaBasis) {
    return position && !position.stale ? 'No sea route found' : 'Needs a recent position';
  }
  const { distanceNm, via, speedKn, speedAssumed, stopped } = state.etaBasis;
  const passage = PASSAGE_IDS.find(id => via.includes(id));
  const way = format.distance(distanceNm) + (passage ? ` via ${PASSAGE_NAMES[passage]}` : '');
  const speed = `${speedAssumed ? 'an assumed ' : ''}${format.speed(speedKn)}`;
  return `${way} at ${speed}${stopped ? ', if she sails now' : ''}`;
}

function typedNote({ state }: VesselDetail): string | null {
  const { reportedDestLocode: locode, reportedDestLeftOver, portNames } = state;
  if (!locode) return state.reportedDest ? 'Names no port that we know' : null;
  const reading = `Read as ${portNames[locode]} (${locode})`;
  return reportedDestLeftOver ? `${reading}. Seems left over from her last voyage` : reading;
}

interface PortProps {
  label: string;
  locode: string | null;
  names: Record<string, string>;
  note: string | null;
}

function PortDetail({ label, locode, names, note }: PortProps) {
  const { push } = useScreenNavigation();
  const { link } = usePalette();
  return (
    <DetailRow label={label} note={note}>
      {locode && (
        <Touch role="link" style={styles.link} onPress={() => push('Port', { locode })}>
          <Txt variant="label" colour={link} style={styles.name}>
            {names[locode]}
          </Txt>
        </Touch>
      )}
    </DetailRow>
  );
}

/** What she reports of her voyage, and apart from it what we estimate. */
export function VoyageCard({ vessel }: { vessel: VesselDetail }) {
  const format = useFormat();
  const { state } = vessel;
  const { portNames: names, prediction, currentPortSince, lastPortDepartedAt } = state;

  return (
    <>
      <Section title="Voyage">
        <Card>
          {!!state.currentPortLocode && (
            <PortDetail
              label="In port"
              locode={state.currentPortLocode}
              names={names}
              note={`Since ${format.dateTime(currentPortSince)}`}
            />
          )}
          <PortDetail
            label="Last port of call"
            locode={state.lastPortLocode}
            names={names}
            note={lastPortDepartedAt && `Left ${format.dateTime(lastPortDepartedAt)}`}
          />
          <DetailRow
            label="Reported destination"
            value={state.reportedDest}
            note={typedNote(vessel)}
          />
          <DetailRow
            label="Reported ETA"
            value={format.dateTime(state.reportedEta)}
            note={state.reportedEtaPassed ? 'Reported ETA passed' : null}
          />
        </Card>
      </Section>
      <Section title="Estimates">
        <Card>
          <PortDetail
            label="Predicted destination"
            locode={state.predictedDestLocode}
            names={names}
            note={
              prediction && `${CONFIDENCE[prediction.confidence]} confidence. ${prediction.reason}`
            }
          />
          <DetailRow
            label="Calculated ETA"
            value={format.dateTime(state.etaPredicted)}
            note={etaNote(vessel, format)}
          />
          <DetailRow
            label="Load"
            value={LOAD[state.loadCondition]}
            note={loadNote(vessel, format)}
          />
        </Card>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    justifyContent: 'center',
    marginVertical: (textStyles.label.lineHeight - TOUCH_TARGET) / 2,
    paddingVertical: (TOUCH_TARGET - textStyles.label.lineHeight) / 2,
  },
  name: { textAlign: 'right' },
});
