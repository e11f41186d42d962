import { AbortController, AbortSignal } from 'abort-controller';

// React Native installs this polyfill, which has no throwIfAborted() and drops abort reasons.
Object.assign(globalThis, { AbortController, AbortSignal });
