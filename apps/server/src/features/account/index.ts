import { sendMailJob } from '../../mail/send-mail';
import type { Feature } from '../feature';

export const accountFeature: Feature = { handlers: [], jobs: [sendMailJob] };
