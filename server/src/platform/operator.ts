import addressparser from 'nodemailer/lib/addressparser';
import { siteUrl, type Settings } from './settings';

/** Who runs this server, as its pages name them and as reports reach them. */
export interface Operator {
  name: string;
  email: string | undefined;
  address: string | undefined;
}

export function operatorOf(settings: Settings): Operator {
  const { OPERATOR_NAME, OPERATOR_EMAIL, OPERATOR_ADDRESS, MAIL_FROM = '' } = settings;
  const sender = addressparser(MAIL_FROM, { flatten: true }).find(({ address }) => address);
  return {
    name: OPERATOR_NAME ?? new URL(siteUrl(settings)).hostname,
    email: OPERATOR_EMAIL ?? sender?.address,
    address: OPERATOR_ADDRESS,
  };
}
