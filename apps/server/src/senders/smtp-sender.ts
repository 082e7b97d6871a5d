import { createTransport } from 'nodemailer';
import { CODE_LIFETIME_MINUTES, SEND_TIMEOUT_MS } from './code-sender.ts';
import type { CodeSender } from './code-sender.ts';

export function createSmtpSender(url: URL, from: string): CodeSender {
  const transport = createTransport({
    url: url.href,
    connectionTimeout: SEND_TIMEOUT_MS,
    greetingTimeout: SEND_TIMEOUT_MS,
    socketTimeout: SEND_TIMEOUT_MS,
  });
  return {
    async send(contact, code) {
      await transport.sendMail({
        from,
        to: { name: '', address: contact },
        subject: '农资账本登录验证码',
        text: [
          `您的验证码是 ${code}，${CODE_LIFETIME_MINUTES} 分钟内有效。请勿告诉他人。`,
          `Your sign-in code is ${code}. It expires in ${CODE_LIFETIME_MINUTES} minutes.`,
        ].join('\n\n'),
      });
    },
  };
}
