export class NotEnoughStorageError extends Error {
  readonly shortfallBytes: number;

  constructor(shortfallBytes: number) {
    super(`The download needs ${shortfallBytes} more bytes of free storage`);
    this.name = "NotEnoughStorageError";
    this.shortfallBytes = shortfallBytes;
  }
}
