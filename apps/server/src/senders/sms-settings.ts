import { readRequired, readUrl } from '../config.ts';
import type { Environment } from '../config.ts';

export function readSmsSettings(env: Environment) {
  return {
    keyId: readRequired(env, 'SMS_KEY_ID', "the provider's AccessKey ID or SecretId"),
    keySecret: readRequired(env, 'SMS_KEY_SECRET', "the provider's AccessKey secret or SecretKey"),
    signName: readRequired(env, 'SMS_SIGN_NAME', 'the approved SMS signature'),
    templateId: readRequired(env, 'SMS_TEMPLATE_ID', 'the id of the approved SMS template'),
    /** Replaces the SDK's public endpoint, for example with one inside the provider's network. */
    endpoint: readUrl(env, 'SMS_ENDPOINT', ['https:', 'http:']),
  };
}
