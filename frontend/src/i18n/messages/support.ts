import { defineMessages } from '../defineMessages';

export const support = defineMessages({
  en: {
    title: 'How can we help?',
    intro: 'Send a question, a problem or an idea, in English or Korean.',
    priority: 'Priority support',
    field: { subject: 'Subject', message: 'Message', replyTo: 'E-mail for the reply' },
    missing: {
      subject: 'Add a short subject.',
      message: 'Write your message.',
      replyTo: 'Enter an address such as name@example.com.',
    },
    tooLong: 'This is too long. Please shorten it.',
    whatIsSent:
      'Your account ID, app version and phone model are sent too. Your check-ins are not.',
    crisis: 'Need to talk to someone now?',
    send: 'Send',
    notSent: '{{reason}} Your message is kept here.',
    tooMany: 'That’s all the messages for today. Please write again tomorrow.',
    sent: 'Message sent',
    sentBody: 'We’ll reply to {{email}}.\nReference: {{reference}}',
  },
  ko: {
    title: '무엇을 도와드릴까요?',
    intro: '궁금한 점, 불편한 점, 제안을 한국어나 영어로 보내 주세요.',
    priority: '문의 우선 처리',
    field: { subject: '제목', message: '내용', replyTo: '답장 받을 이메일' },
    missing: {
      subject: '제목을 입력해 주세요.',
      message: '내용을 입력해 주세요.',
      replyTo: 'name@example.com 형식으로 입력해 주세요.',
    },
    tooLong: '너무 길어요. 조금 줄여 주세요.',
    whatIsSent: '계정 ID, 앱 버전, 휴대폰 기종이 함께 전송돼요. 기분 기록은 보내지 않아요.',
    crisis: '지금 이야기할 사람이 필요한가요?',
    send: '보내기',
    notSent: '{{reason}} 입력한 내용은 그대로 있어요.',
    tooMany: '오늘은 더 보낼 수 없어요. 내일 다시 보내 주세요.',
    sent: '문의를 보냈어요',
    sentBody: '{{email}} 주소로 답장할게요.\n접수 번호: {{reference}}',
  },
});
