import type { Readable } from 'node:stream';
import type { FastifyReply } from 'fastify';

export interface Download {
  name: string;
  type: string;
  content: Uint8Array | Readable;
}

/** Whatever a file holds, a browser saves it and never runs it as a page of ours. */
export function sendDownload(reply: FastifyReply, { name, type, content }: Download): FastifyReply {
  const encoded = encodeURIComponent(name).replace(
    /['()*]/g,
    (sign) => `%${sign.charCodeAt(0).toString(16)}`,
  );
  return reply
    .type(type)
    .header(
      'content-disposition',
      `attachment; filename="${name.replace(/[^\w .-]/g, '_')}"; filename*=UTF-8''${encoded}`,
    )
    .header('content-security-policy', "sandbox; default-src 'none'")
    .send(content);
}

/** A name that every file system takes, and that cannot lead out of its folder. */
export function fileName(wanted: string): string {
  return (
    [...wanted.replace(/[\p{Cc}<>:"/\\|?*]+/gu, '_').replace(/^[. ]+|[. ]+$/g, '')]
      .slice(-120)
      .join('') || '_'
  );
}
