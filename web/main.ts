import './noEval';
import { mountApp } from './mount';
import { webPlatform } from './platform';

mountApp(webPlatform);
