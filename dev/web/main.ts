import { mountApp } from '../../web/mount';
import { webPlatform } from '../../web/platform';
import { createBrowserChannel } from './browserChannel';

mountApp({ ...webPlatform, push: createBrowserChannel() });
