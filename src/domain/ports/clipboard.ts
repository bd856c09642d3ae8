export interface TextClipboard {
  /** Resolves to whether the text was copied. Never rejects. */
  copy(text: string): Promise<boolean>;
}
