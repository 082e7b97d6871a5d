import type { MobileChannel, PaymentMethod, Tender } from '@books/ledger';
import { i18n } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { string } from 'yup';
import type { Option } from '@/ui';

/** A payment method as users pick it: WeChat and Alipay stand beside cash. */
export type TenderChoice = PaymentMethod | MobileChannel;

const TENDER_NAMES = {
  cash: msg`Cash`,
  wechat: msg`WeChat`,
  alipay: msg`Alipay`,
  mobile: msg`Mobile payment`,
  bank: msg`Bank`,
  other: msg`Other`,
};

const OFFERED_CHOICES = ['cash', 'wechat', 'alipay', 'bank', 'other'] as const;

export const tenderInput = string<TenderChoice>().required();

export function listTenderOptions(): Option<TenderChoice>[] {
  return OFFERED_CHOICES.map((value) => ({ value, label: i18n._(TENDER_NAMES[value]) }));
}

export function createTender(choice: TenderChoice): Tender {
  return choice === 'wechat' || choice === 'alipay'
    ? { method: 'mobile', channel: choice }
    : { method: choice };
}

export function getTenderChoice(tender: Partial<Tender> | undefined): TenderChoice {
  return tender?.channel ?? tender?.method ?? 'cash';
}

export function getTenderName(tender: Partial<Tender>): string {
  return i18n._(TENDER_NAMES[getTenderChoice(tender)]);
}
