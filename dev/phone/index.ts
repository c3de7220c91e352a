import { phonePlatform } from '../../native/platform';
import { registerApp } from '../../native/register';
import { createNotifeeChannel } from './notifeeChannel';

registerApp({ ...phonePlatform, push: createNotifeeChannel() });
