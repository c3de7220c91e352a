import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import { App } from '../App';
import type { Platform } from '../src/services/platform';

export function mountApp(platform: Platform): void {
  // Off by default on the web, where inactive tabs would stay in the keyboard's tab order.
  enableScreens();
  createRoot(document.getElementById('root')!).render(<App platform={platform} />);
}
