import { TRIGGER_GRADES, type Trigger } from '@pado/core/analysis/trigger';
import { scaleLinear } from 'd3-scale';
import { translatorFor } from '../../../i18n/translate';
import { triggerWords } from '../../../i18n/triggerWords';
import type { Context, Section } from './Section';
import { BODY, pleasureFill, PRINT } from './style';

const MOST_TRIGGERS = 8;
const ROW_HEIGHT = 27;
const BADGE = { left: BODY.left + 186, width: 62 };

const effectX = scaleLinear([-1, 1], [BODY.left + 262, BODY.right - 84]).clamp(true);

export const drawTriggers: Section = (context, top) => {
  const { paper, report, locale, t, format } = context;
  const shown = report.triggers.slice(0, MOST_TRIGGERS);
  if (shown.length === 0) return top;

  const words = translatorFor(locale, 'triggers');
  const first = paper.heading(t('triggers'), format.range(report.triggerRange, 'dayWithYear'), top);
  paper.text(words('scale.low'), effectX(-1), first + 1, 'caption');
  paper.text(t('usual'), effectX(0), first + 1, 'caption', { align: 'centre' });
  paper.text(words('scale.high'), effectX(1), first + 1, 'caption', { align: 'right' });
  paper.text(t('effect'), BODY.right, first + 1, 'caption', { align: 'right' });
  shown.forEach((trigger, index) => drawRow(context, trigger, first + 22 + index * ROW_HEIGHT));

  const grades = TRIGGER_GRADES.filter((grade) => shown.some((one) => one.grade === grade));
  const rest = report.triggers.length - shown.length;
  const key = [
    ...(rest > 0 ? [t('moreTriggers', { count: rest })] : []),
    ...grades.map((grade) => `${words(`grade.${grade}`)}: ${t(`meaning.${grade}`)}`),
    words('caution'),
  ];
  const y = first + 19 + shown.length * ROW_HEIGHT;
  return y - 6 + paper.text(key.join(' '), BODY.left, y, 'caption', { maxLines: 4 });
};

function drawRow(context: Context, trigger: Trigger, y: number): void {
  const { paper, report, locale, t, format } = context;
  const { grade, effect, range, overlaps } = trigger;
  const { name, counts } = triggerWords(locale, report.situations);
  const reason = overlaps.find(({ role }) => role === 'explains');
  const details = [counts(trigger), reason && t('goesWith', { name: name(reason.factor) })];
  const width = BADGE.left - BODY.left - 6;
  paper.text(name(trigger), BODY.left, y - 5, 'strong', { width });
  paper.text(details.filter(Boolean).join(' · '), BODY.left, y + 6, 'caption', { width });

  const isStrong = grade === 'strong';
  const badge = translatorFor(locale, 'triggers')(`grade.${grade}`);
  const [fill, colour] = isStrong ? [PRINT.primary, PRINT.onPrimary] : [PRINT.soft, PRINT.muted];
  paper.box(BADGE.left, y - 7, BADGE.width, 14, { fill }, 7);
  paper.text(badge, BADGE.left + BADGE.width / 2, y, 'caption', { align: 'centre', colour });

  const [low, high, side] = [effectX(range.low), effectX(range.high), Math.sign(effect)];
  paper.rule(y, effectX(-1), effectX(1));
  paper.box(low, y - 3, Math.max(1, high - low), 6, { fill: pleasureFill(side / 2) }, 3);
  paper.path(`M${effectX(0)} ${y - 8}v16`, { stroke: PRINT.muted });
  paper.dot(effectX(effect), y, 3.8, {
    fill: pleasureFill(side),
    stroke: PRINT.card,
    thickness: 1,
  });

  const interval = t('interval', {
    low: format.signed(range.low),
    high: format.signed(range.high),
  });
  paper.text(format.signed(effect), BODY.right, y - 5, 'strong', { align: 'right' });
  paper.text(interval, BODY.right, y + 6, 'caption', { align: 'right' });
  paper.rule(y + ROW_HEIGHT / 2);
}
