import { EMAIL_CODE_MINUTES } from '@pado/core/api/auth';
import type { Locale } from '@pado/core/model/settings';
import type { Mail } from '../../mailer';

export const CODE_MAIL: Record<Locale, (code: string) => Pick<Mail, 'subject' | 'text'>> = {
  en: (code) => ({
    subject: `${code} is your Pado code`,
    text: [
      'Enter this code in Pado:',
      code,
      `It works once, for ${EMAIL_CODE_MINUTES} minutes. We will never ask you to share it.`,
      'If you did not ask for a code, you can ignore this message.',
    ].join('\n\n'),
  }),
  ko: (code) => ({
    subject: `[파도] 인증 코드 ${code}`,
    text: [
      '파도 앱에 아래 코드를 입력해 주세요.',
      code,
      `${EMAIL_CODE_MINUTES}분 동안 한 번만 쓸 수 있어요. 다른 사람에게는 알려 주지 마세요.`,
      '코드를 요청한 적이 없다면 이 메일은 무시해도 괜찮아요.',
    ].join('\n\n'),
  }),
};
