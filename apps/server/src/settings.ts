export interface Settings {
  databaseUrl: string;
  /** The origin in links that the server sends, with no trailing slash. */
  publicUrl: string;
  /** Origins other than the server's own from which a browser may call the API. */
  corsOrigins: string[];
  tokenSecret: string;
  fileDirectory: string;
  smtpUrl: string;
  mailFrom: string;
  logLevel: string;
  /** The exported web app; null when another process serves it. */
  webDirectory: string | null;
}
