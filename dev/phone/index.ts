import { phonePlatform } from '../../native/platform';
import { registerApp } from '../../native/register';

registerApp(phonePlatform);
