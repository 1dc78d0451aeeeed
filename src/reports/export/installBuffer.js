import { Buffer } from "buffer";

// jszip accepts a stream as an entry's content only if a global Buffer exists when it loads. Hermes has none.
globalThis.Buffer ??= Buffer;
