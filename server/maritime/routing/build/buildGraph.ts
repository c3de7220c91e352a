import { setImmediate as letOthersRun } from 'node:timers/promises';
import { PASSAGE_IDS } from '../../../../domain/routes/passages';
import { FAIRWAYS } from '../geography/fairways';
import { GATES } from '../geography/gates';
import { LAKES } from '../geography/lakes';
import { readLine } from '../geography/line';
import { SHOALS } from '../geography/shoals';
import { SCALES, type SeaGraph } from '../graph';
import { LANDMARK_TABLES, measureLandmarks } from '../landmarks';
import { MILE_PRICES } from '../legs';
import { measureClearance } from './clearance';
import { coastEditions, readCoasts } from './coasts';
import { joinNodes } from './edges';
import { placeNodes } from './nodes';
import { paintChart } from './paint';

/** Raise this with any change to the code that builds the graph, so that caches are rebuilt. */
const BUILD_VERSION = 3;

/** All that the graph depends on. */
export const graphInputs = (): unknown => [
  [BUILD_VERSION, SCALES, MILE_PRICES, LANDMARK_TABLES],
  [coastEditions(), PASSAGE_IDS, GATES, FAIRWAYS, SHOALS, LAKES],
];

const linesOf = (named: Record<string, string>) => Object.values(named).map(readLine);

export async function buildGraph(report: (step: string) => void): Promise<SeaGraph> {
  async function step<Result>(name: string, work: () => Result): Promise<Result> {
    report(name);
    await letOthersRun();
    return work();
  }
  const fairways = linesOf(FAIRWAYS);
  const drawn = { fairways, shoals: linesOf(SHOALS), lakes: linesOf(LAKES) };
  const chart = await step('coasts (1 of 4)', () =>
    measureClearance(paintChart({ ...readCoasts(), ...drawn })),
  );
  const nodes = await step('nodes (2 of 4)', () => placeNodes(chart));
  const network = await step('edges (3 of 4)', () => joinNodes(chart, nodes, fairways));
  const landmarks = await step('landmarks (4 of 4)', () => measureLandmarks(network));
  return { ...chart, ...network, landmarks };
}
