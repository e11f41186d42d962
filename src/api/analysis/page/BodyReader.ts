import { getErrorCode } from '../../CodedError';
import type { Deadline } from '../../http/runWithDeadline';

const MAX_BODY_BYTE_LENGTH = 512 * 1024;
// Small enough that parsing one slice of the densest markup takes a fraction of a frame.
const SLICE_BYTE_LENGTH = 2 * 1024;

/**
 * Reads the first `MAX_BODY_BYTE_LENGTH` bytes of a body. No slice crosses a multiple of
 * `SLICE_BYTE_LENGTH`, so a size threshold falls between the same bytes however they arrive.
 */
export class BodyReader {
  /** The number of bytes returned so far. */
  byteCount = 0;
  private readonly deadline: Deadline;
  /** Null once the body has ended. */
  private streamReader: ReadableStreamDefaultReader<Uint8Array> | null;
  private bufferedBytes: Uint8Array = new Uint8Array(0);

  constructor(body: ReadableStream<Uint8Array> | null, deadline: Deadline) {
    this.streamReader = body?.getReader() ?? null;
    this.deadline = deadline;
  }

  /** Returns the next `length` bytes, or fewer at the end of the body, without consuming them. */
  async peekBytes(length: number): Promise<Uint8Array> {
    while (this.bufferedBytes.length < length && this.streamReader !== null) {
      await this.bufferChunk(this.streamReader);
    }
    return this.bufferedBytes.subarray(0, length);
  }

  /** Returns null at the end of the body or at the size limit. */
  async readSlice(): Promise<Uint8Array | null> {
    if (this.byteCount >= MAX_BODY_BYTE_LENGTH || (await this.peekBytes(1)).length === 0) {
      return null;
    }
    const maxLength = SLICE_BYTE_LENGTH - (this.byteCount % SLICE_BYTE_LENGTH);
    const slice = this.bufferedBytes.subarray(0, maxLength);
    this.bufferedBytes = this.bufferedBytes.subarray(slice.length);
    this.byteCount += slice.length;
    return slice;
  }

  /** Whether `readSlice` has another slice without a wait for the network. */
  hasBufferedSlice(): boolean {
    return this.bufferedBytes.length > 0 && this.byteCount < MAX_BODY_BYTE_LENGTH;
  }

  cancelStream(): void {
    // This rejects if the stream has failed, which no longer matters.
    this.streamReader?.cancel().catch(() => undefined);
    this.streamReader = null;
  }

  /** A timeout or a broken connection ends the body, and the bytes so far remain valid. */
  private async bufferChunk(streamReader: ReadableStreamDefaultReader<Uint8Array>): Promise<void> {
    try {
      const { done, value } = await this.deadline.race(streamReader.read());
      if (done) {
        this.streamReader = null;
      } else {
        this.bufferedBytes = concatBytes(this.bufferedBytes, value);
      }
    } catch (error) {
      this.cancelStream();
      if (getErrorCode(error, ['cancelled']) !== null) {
        throw error;
      }
    }
  }
}

function concatBytes(left: Uint8Array, right: Uint8Array): Uint8Array {
  if (left.length === 0) {
    return right;
  }
  const bytes = new Uint8Array(left.length + right.length);
  bytes.set(left);
  bytes.set(right, left.length);
  return bytes;
}
