import { appendFileSync, createReadStream } from 'node:fs';
import { createInterface } from 'node:readline';

const BUFFER_LENGTH = 256 * 1024;

/** Appends synchronously, so that a fast producer needs no backpressure and a failed import leaves nothing open. */
export class BufferedFile {
  private pendingText = '';

  constructor(readonly filePath: string) {}

  appendText(text: string): void {
    this.pendingText += text;
    if (this.pendingText.length >= BUFFER_LENGTH) this.flush();
  }

  appendJsonLine(value: object): void {
    this.appendText(`${JSON.stringify(value)}\n`);
  }

  flush(): void {
    appendFileSync(this.filePath, this.pendingText);
    this.pendingText = '';
  }
}

/** Opens the file when iteration starts: readline drops the lines that it reads before then. */
export async function* readLines(filePath: string): AsyncGenerator<string> {
  yield* createInterface({ input: createReadStream(filePath) });
}
