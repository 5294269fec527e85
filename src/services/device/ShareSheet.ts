export interface SharedLink {
  url: string;
  /** The subject, where the target app has one. */
  title: string;
  /** Text to send with the link. */
  message?: string;
}

export interface SharedFile {
  /** A `FileSystem` path. The recipient sees its last segment as the file name. */
  path: string;
  mimeType: string;
  title: string;
}

/** The system share sheet. Dismissing it is not an error. */
export interface ShareSheet {
  shareLink(link: SharedLink): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
}
