import { createTransport } from 'nodemailer';
import { CODE_LIFETIME_MINUTES } from './code-sender.ts';
import type { CodeSender } from './code-sender.ts';

export function createSmtpSender(url: string, from: string): CodeSender {
  const transport = createTransport(url);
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
