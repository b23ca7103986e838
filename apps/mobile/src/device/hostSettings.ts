export interface HostSettings {
  /** The server for Premium and backup. */
  serverUrl: string | null;
  demo: boolean;
  /** A SQLite file that becomes the database if there is none yet. */
  seedUrl: string | null;
}

export const hostSettings: HostSettings = {
  serverUrl: process.env.EXPO_PUBLIC_SERVER_URL || null,
  demo: false,
  seedUrl: null,
};
