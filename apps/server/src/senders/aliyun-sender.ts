import { createRequire } from 'node:module';
import type SmsSdk from '@alicloud/dysmsapi20170525';
import type { Environment } from '../config.ts';
import { SEND_TIMEOUT_MS, SendRefusedError } from './code-sender.ts';
import type { CodeSender } from './code-sender.ts';
import { readSmsSettings } from './sms-settings.ts';

// The SDK is CommonJS with a `default` export, which ES module loaders unwrap in different ways.
const loadCommonJs = createRequire(import.meta.url);

const THROTTLED_CODE = 'isv.BUSINESS_LIMIT_CONTROL';

/** The template must have exactly one variable, named `code`. */
export async function createAliyunSender(env: Environment): Promise<CodeSender> {
  const { keyId, keySecret, signName, templateId, endpoint } = readSmsSettings(env);
  // The SDK is large, so only a server that uses it loads it.
  const sdk: typeof SmsSdk = loadCommonJs('@alicloud/dysmsapi20170525');
  const { $OpenApiUtil } = await import('@alicloud/openapi-core');
  const client = new sdk.default(
    new $OpenApiUtil.Config({
      accessKeyId: keyId,
      accessKeySecret: keySecret,
      endpoint: endpoint?.host ?? 'dysmsapi.aliyuncs.com',
      protocol: endpoint?.protocol.replace(':', ''),
      connectTimeout: SEND_TIMEOUT_MS,
      readTimeout: SEND_TIMEOUT_MS,
    }),
  );

  return {
    async send(contact, code) {
      const { body } = await client.sendSms(
        new sdk.SendSmsRequest({
          phoneNumbers: contact,
          signName,
          templateCode: templateId,
          templateParam: JSON.stringify({ code }),
        }),
      );
      const status = body?.code ?? 'EmptyResponse';
      if (status !== 'OK')
        throw new SendRefusedError(status, { isThrottled: status === THROTTLED_CODE });
    },
  };
}
