import { ProblemError } from '@pergola/domain/problems';

import type { FileResponse, MemberContext } from '../../http/handle';
import { loadQuoteRow } from './quote-rows';

export async function loadQuotePicture(
  { services, transaction }: MemberContext,
  quoteId: string,
): Promise<FileResponse> {
  const { picturePath } = await loadQuoteRow(transaction, quoteId);
  const bytes = picturePath === null ? null : await services.fileStore.read(picturePath);
  if (bytes === null) throw new ProblemError('not-found');
  return { bytes, contentType: 'image/jpeg' };
}
