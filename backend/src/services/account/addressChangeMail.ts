import type { Locale } from '@pado/core/model/settings';
import type { Mail } from '../../mailer';

/** It leaves out the new address, because the old mailbox may be someone else's by now. */
export const ADDRESS_CHANGE_MAIL: Record<Locale, (id: string) => Pick<Mail, 'subject' | 'text'>> = {
  en: (id) => ({
    subject: 'Your Pado e-mail address was changed',
    text: [
      'Your Pado account now uses another address. This one no longer signs in to it.',
      'If you did not make this change, reply to this message at once.',
      `Account: ${id}`,
    ].join('\n\n'),
  }),
  ko: (id) => ({
    subject: '[파도] 이메일 주소가 바뀌었어요',
    text: [
      '파도 계정의 이메일 주소가 바뀌었어요. 이제 이 주소로는 그 계정에 로그인할 수 없어요.',
      '직접 바꾼 것이 아니라면 바로 이 메일에 답장해 주세요.',
      `계정: ${id}`,
    ].join('\n\n'),
  }),
};
