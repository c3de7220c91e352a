import { mountApp } from '../../web/mount';
import { webPlatform } from '../../web/platform';

mountApp(webPlatform);
