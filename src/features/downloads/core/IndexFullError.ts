export class IndexFullError extends Error {
  constructor(indexBytes: number, maxBytes: number) {
    super(`The download index must be at most ${maxBytes} bytes; received ${indexBytes}`);
    this.name = "IndexFullError";
  }
}
