/** /embed.js, which runs on the host's page and puts the form where its script tag stands. */
import type { HostMessage } from './browser/host';

const script = document.currentScript as HTMLScriptElement;
const { form: formId = '', prefill = '', title = '' } = script.dataset;
const url = new URL(`/f/${encodeURIComponent(formId)}?${prefill}`, script.src);
url.searchParams.set('lang', script.closest('[lang]')?.getAttribute('lang') ?? '');

const frame = Object.assign(document.createElement('iframe'), { src: url.href, title });
frame.style.cssText = 'display:block;width:100%;height:600px;border:0';
script.after(frame);

addEventListener('message', ({ source, origin, data }: MessageEvent<HostMessage>) => {
  if (source !== frame.contentWindow || origin !== url.origin) return;
  if (data.type === 'intray:size') {
    frame.style.height = `${data.height}px`;
    frame.title = title || data.title;
  } else if (data.type === 'intray:scroll') {
    scrollBy(0, frame.getBoundingClientRect().top - 80);
  } else {
    frame.dispatchEvent(new CustomEvent(data.type, { detail: data, bubbles: true }));
  }
});
