/** A barcode as a decoder reports it. */
export interface SeenCode {
  text: string;
  /** In the decoder's own spelling. */
  symbology: string;
}
