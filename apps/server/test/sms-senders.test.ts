// The providers' real SDKs talk to a loopback mock that answers as their API references describe.

import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { createCodeSender } from '@books/server/senders/create-code-sender';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { TestServer } from '../../../test/support/test-server.ts';

const PHONE = '+8613800138000';

const buildAliyunResponse = (Code, status = 200) => ({
  status,
  body: { Code, Message: Code, RequestId: '1' },
});
const buildTencentResponse = (fields) => ({
  status: 200,
  body: { Response: { ...fields, RequestId: '1' } },
});
const buildTencentStatus = (Code) => buildTencentResponse({ SendStatusSet: [{ Code }] });

const RESPONSES = {
  aliyun: {
    accepted: buildAliyunResponse('OK'),
    refusedNumber: buildAliyunResponse('isv.MOBILE_NUMBER_ILLEGAL'),
    refusedKey: buildAliyunResponse('InvalidAccessKeyId.NotFound', 404),
    throttled: buildAliyunResponse('isv.BUSINESS_LIMIT_CONTROL'),
    empty: { status: 200, body: {} },
  },
  tencent: {
    accepted: buildTencentStatus('Ok'),
    refusedNumber: buildTencentStatus('InvalidParameterValue.IncorrectPhoneNumber'),
    refusedKey: buildTencentResponse({
      Error: { Code: 'AuthFailure.SecretIdNotFound', Message: '' },
    }),
    throttled: buildTencentStatus('LimitExceeded.PhoneNumberThirtySecondLimit'),
    empty: buildTencentResponse({}),
  },
};

let providerMock, nextResponse, lastRequest, sender, server;

beforeAll(async () => {
  // Tencent's SDK would send even a loopback request through this proxy.
  vi.stubEnv('http_proxy', '');
  providerMock = createServer(async (request, response) => {
    lastRequest = { url: request.url, headers: request.headers, body: await text(request) };
    response.writeHead(nextResponse.status, { 'content-type': 'application/json' });
    response.end(JSON.stringify(nextResponse.body));
  }).listen(0, '127.0.0.1');
  await once(providerMock, 'listening');
  server = await TestServer.start({
    env: { LOG_LEVEL: 'silent' },
    codeSender: { send: (contact, code) => sender.send(contact, code) },
  });
});
afterAll(async () => {
  providerMock.close();
  await server.dispose();
});

async function configureProvider(provider, responseName) {
  lastRequest = undefined;
  nextResponse = RESPONSES[provider][responseName];
  sender = await createCodeSender({
    SMS_PROVIDER: provider,
    SMS_ENDPOINT: `http://127.0.0.1:${providerMock.address().port}`,
    SMS_KEY_ID: 'test-key-id',
    SMS_KEY_SECRET: 'test-key-secret',
    SMS_SIGN_NAME: '农资账本',
    SMS_TEMPLATE_ID: 'template-1',
    SMS_APP_ID: '1400000000',
  });
}

async function requestCode(contact) {
  const response = await server.app.inject({
    method: 'POST',
    url: '/auth/request-code',
    body: { contact },
  });
  return { status: response.statusCode, code: response.json().code };
}

test('Aliyun receives a signed SendSms request with the code', async () => {
  await configureProvider('aliyun', 'accepted');
  await sender.send(PHONE, '012345');

  expect(lastRequest.headers).toMatchObject({
    'x-acs-action': 'SendSms',
    authorization: expect.stringContaining('Credential=test-key-id'),
  });
  expect(Object.fromEntries(new URL(lastRequest.url, 'http://127.0.0.1').searchParams)).toEqual({
    PhoneNumbers: PHONE,
    SignName: '农资账本',
    TemplateCode: 'template-1',
    TemplateParam: '{"code":"012345"}',
  });
});

test('Tencent Cloud receives a signed SendSms request with the code', async () => {
  await configureProvider('tencent', 'accepted');
  await sender.send(PHONE, '012345');

  expect(lastRequest.headers).toMatchObject({
    'x-tc-action': 'SendSms',
    authorization: expect.stringContaining('Credential=test-key-id'),
  });
  expect(JSON.parse(lastRequest.body)).toEqual({
    PhoneNumberSet: [PHONE],
    SmsSdkAppId: '1400000000',
    SignName: '农资账本',
    TemplateId: 'template-1',
    TemplateParamSet: ['012345'],
  });
});

describe.each(['aliyun', 'tencent'])('through %s', (provider) => {
  test.each([
    ['accepted', 200, undefined],
    ['refusedNumber', 502, 'send_failed'],
    ['refusedKey', 502, 'send_failed'],
    ['empty', 502, 'send_failed'],
    ['throttled', 429, 'rate_limited'],
  ])('the response "%s" reaches the user as %i', async (responseName, status, code) => {
    await configureProvider(provider, responseName);

    expect(await requestCode(PHONE)).toEqual({ status, code });
    expect(lastRequest).toBeDefined();
  });

  test.each([
    ['+447400123456', 'sms_unavailable'],
    ['owner@example.com', 'email_unavailable'],
  ])('%s gets %s without a request to the provider', async (contact, code) => {
    await configureProvider(provider, 'accepted');

    expect(await requestCode(contact)).toEqual({ status: 400, code });
    expect(lastRequest).toBeUndefined();
  });
});
