import type { DocumentServices } from '../../services/documents';
import { HtmlPreview } from './html-preview';
import { picker } from './picker';
import { printer } from './printer';
import { sharing } from './sharing';

export const documentServices: DocumentServices = { printer, sharing, picker, HtmlPreview };
