import { openPool } from './core/database';
import { serveWebApp } from './core/http/webApp';
import { createLog } from './core/log';
import { createSmtpMailer } from './core/mail';
import { createDiskMedia } from './core/media';
import type { Settings } from './core/settings';
import type { Parts } from './start';

/** The real services that the settings name. */
export function realParts(settings: Settings): Parts {
  const log = createLog(settings);
  return {
    settings,
    log,
    db: openPool(settings.DATABASE_URL, log),
    mailer: createSmtpMailer(settings),
    media: createDiskMedia(settings.MEDIA_DIR),
    now: Date.now,
    webApp: serveWebApp('dist/web'),
  };
}
