import { readRequired } from '../config.ts';
import type { Environment } from '../config.ts';
import { SEND_TIMEOUT_MS, SendRefusedError } from './code-sender.ts';
import type { CodeSender } from './code-sender.ts';
import { readSmsSettings } from './sms-settings.ts';

const THROTTLED_CODE_PREFIX = 'LimitExceeded.PhoneNumber';

/** The template must have exactly one parameter, the code. */
export async function createTencentSender(env: Environment): Promise<CodeSender> {
  const { keyId, keySecret, signName, templateId, endpoint } = readSmsSettings(env);
  const appId = readRequired(env, 'SMS_APP_ID', "the SMS application's SdkAppId");
  // The SDK is large, so only a server that uses it loads it.
  const { sms } = await import('tencentcloud-sdk-nodejs-sms');
  const client = new sms.v20210111.Client({
    credential: { secretId: keyId, secretKey: keySecret },
    region: env.SMS_REGION || 'ap-guangzhou',
    profile: {
      httpProfile: {
        reqTimeout: SEND_TIMEOUT_MS / 1000,
        ...(endpoint && { endpoint: endpoint.host, protocol: `${endpoint.protocol}//` }),
      },
    },
  });

  return {
    async send(contact, code) {
      const response = await client.SendSms({
        PhoneNumberSet: [contact],
        SmsSdkAppId: appId,
        SignName: signName,
        TemplateId: templateId,
        TemplateParamSet: [code],
      });
      const status = response.SendStatusSet?.[0]?.Code ?? 'EmptyResponse';
      if (status !== 'Ok') {
        throw new SendRefusedError(status, {
          isThrottled: status.startsWith(THROTTLED_CODE_PREFIX),
        });
      }
    },
  };
}
