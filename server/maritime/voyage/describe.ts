import { isoTimeOrNull } from '../../../domain/time';
import type { VesselState } from '../../../domain/voyage/state';
import type { Services } from '../services';
import type { LiveVessel } from '../tracking/liveVessel';
import type { Eta } from './eta';
import { loadConditionOf } from './load';
import type { PredictedPort } from './prediction';
import { voyagesOf } from './voyages';

const predictionOf = ({ port, ...prediction }: PredictedPort) => prediction;
const basisOf = ({ etaAt, ...basis }: Eta) => basis;

export function describeState(services: Services, vessel: LiveVessel): VesselState {
  const { imo, call, reportedDest, reportedEta, draughtM } = vessel;
  const { reported, leftOver, predicted, eta } = voyagesOf(services).forecast(vessel);
  const locodes = {
    currentPortLocode: call?.locode ?? null,
    lastPortLocode: call?.lastLocode ?? null,
    reportedDestLocode: reported?.locode ?? null,
    predictedDestLocode: predicted?.port.locode ?? null,
  };
  const names = Object.values(locodes)
    .filter(locode => locode !== null)
    .map(locode => [locode, services.ports.find(locode)?.name ?? locode]);

  return {
    imo,
    ...locodes,
    currentPortSince: isoTimeOrNull(call?.locode ? call.visitAt : null),
    lastPortDepartedAt: isoTimeOrNull(call?.lastDepartedAt ?? null),
    reportedDest,
    reportedDestLeftOver: leftOver,
    reportedEta: isoTimeOrNull(reportedEta),
    reportedEtaPassed: reportedEta !== null && reportedEta < services.now(),
    prediction: predicted ? predictionOf(predicted) : null,
    etaPredicted: isoTimeOrNull(eta?.etaAt ?? null),
    etaBasis: eta ? basisOf(eta) : null,
    draughtM,
    loadCondition: loadConditionOf(vessel),
    portNames: Object.fromEntries(names),
  };
}
