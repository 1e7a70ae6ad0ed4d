import type { LocalServices } from '../types';
import type { SessionManager } from './SessionManager';
import type { UserSession } from './UserSession';

/** What each service that talks to the server is created with. */
export interface BackupDependencies extends LocalServices {
  sessions: SessionManager;
}

/** What one operation works with. Its session is fixed when it starts. */
export interface SessionContext extends LocalServices {
  session: UserSession;
}
