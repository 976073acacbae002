import type {DocumentContent} from '@counterfoil/domain/receipt';
import type {FastifyReply} from 'fastify';
import {sendPdf} from '../http/sendPdf';

export async function sendDocumentPdf(
  reply: FastifyReply,
  fileName: string,
  content: DocumentContent,
): Promise<FastifyReply> {
  // The PDF libraries take 5 MB of heap, so they load on first use.
  const {renderDocumentPdf} = await import('./renderDocumentPdf');
  return sendPdf(reply, fileName, await renderDocumentPdf(content));
}
