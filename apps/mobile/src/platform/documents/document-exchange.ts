type DocumentPickResult =
  { status: 'picked'; bytes: Uint8Array } | { status: 'cancelled' } | { status: 'oversized' };

export interface SharedDocument {
  fileName: string;
  mediaType: string;
  bytes: Uint8Array;
}

export interface DocumentExchange {
  /** A file larger than `maxSizeBytes` is not read. */
  pickDocument(maxSizeBytes: number): Promise<DocumentPickResult>;
  /** Opens the share sheet, from which the user saves or sends the file. */
  shareDocument(document: SharedDocument): Promise<void>;
}
