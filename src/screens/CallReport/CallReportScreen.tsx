import { Screen } from '../../components/Screen';

// SCAFFOLD
export function CallReportScreen() {
  return <Screen title="CallReport">{null}</Screen>;
}
