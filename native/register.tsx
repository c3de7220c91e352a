import { AppRegistry } from 'react-native';
import { App } from '../App';
import app from '../app.json';
import type { Platform } from '../src/services/platform';

export function registerApp(platform: Platform): void {
  const Roadstead = () => <App platform={platform} />;
  AppRegistry.registerComponent(app.name, () => Roadstead);
}
