import type {FastifyReply} from 'fastify';

export function sendPdf(
  reply: FastifyReply,
  fileName: string,
  bytes: Buffer,
): FastifyReply {
  const safeFileName = fileName.replace(/[^\w.-]+/g, '-');
  return reply
    .type('application/pdf')
    .header('content-disposition', `inline; filename="${safeFileName}"`)
    .send(bytes);
}
