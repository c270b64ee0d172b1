/** What React Native and Expo add to Hermes before an app's code runs. */
import 'web-streams-polyfill/polyfill/es5';
import { TextDecoder } from '@bacons/text-decoder';

class TextEncoder {
  encode = (text: string) =>
    Uint8Array.from(unescape(encodeURIComponent(text)), (byte) => byte.charCodeAt(0));
}
const getRandomValues = (bytes: Uint8Array) =>
  Object.assign(
    bytes,
    bytes.map(() => Math.random() * 256),
  );

Object.assign(globalThis, {
  TextDecoder,
  TextEncoder,
  crypto: { getRandomValues, subtle: { importKey: () => Promise.reject(new ReferenceError()) } },
});
