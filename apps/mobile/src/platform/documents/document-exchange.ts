export interface PickedDocument {
  fileName: string;
  sizeBytes: number;
  /** Can be called once. */
  readBytes(): Promise<Uint8Array>;
}

export interface SharedDocument {
  fileName: string;
  mediaType: string;
  bytes: Uint8Array;
}

export interface DocumentExchange {
  /** Resolves to `null` when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
  /** Opens the share sheet, from which the user saves or sends the file. */
  shareDocument(document: SharedDocument): Promise<void>;
}
