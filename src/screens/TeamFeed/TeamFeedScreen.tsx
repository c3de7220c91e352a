import { Screen } from '../../components/Screen';

// SCAFFOLD
export function TeamFeedScreen() {
  return <Screen title="TeamFeed">{null}</Screen>;
}
