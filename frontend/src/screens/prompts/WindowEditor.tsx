import { WINDOW_SLOTS, type PromptWindow } from '@pado/core/model/promptWindow';
import { MAX_PROMPTS_PER_DAY } from '@pado/core/model/settings';
import { PROMPT_GAP_MINUTES } from '@pado/core/prompts/drawSchedule';
import type { PromptRule } from '@pado/core/prompts/promptDay';
import { exampleDay, withAnotherWindow } from '@pado/core/prompts/suggestions';
import Plus from 'lucide-react-native/icons/plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo, type ReactElement } from 'react';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { Segments } from '../../components/Segments';
import { Column } from '../../components/Stack';
import { Caption } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useT } from '../../i18n/useT';
import { DayDial } from './DayDial';
import { WindowRow } from './WindowRow';

const COUNTS = Array.from({ length: MAX_PROMPTS_PER_DAY }, (_, index) => ({
  value: index + 1,
  label: String(index + 1),
}));

interface WindowEditorProps {
  rule: PromptRule;
  onChange: (rule: PromptRule) => void;
  dialAt: 'top' | 'bottom';
}

export function WindowEditor({ rule, onChange, dialAt }: WindowEditorProps): ReactElement {
  const t = useT('prompts');
  const { windows, perDay } = rule;
  const example = useMemo(() => exampleDay(rule), [rule]);
  const count = example.length;
  const warning =
    count > 0 && count < perDay
      ? t('fewerFit', { count, asked: perDay, gap: PROMPT_GAP_MINUTES })
      : null;
  useAnnouncement(warning);

  function replace(old: PromptWindow, ...replacement: PromptWindow[]): void {
    onChange({ perDay, windows: windows.flatMap((each) => (each === old ? replacement : each)) });
  }

  const dial = (
    <Column gap="sm">
      <DayDial windows={windows} prompts={example} />
      <Caption centred>{t(count > 0 ? 'example' : 'allOff')}</Caption>
    </Column>
  );
  const countPicker = (
    <Section label={t('perDay')}>
      <Segments
        label={t('perDay')}
        options={COUNTS}
        value={perDay}
        onChange={(chosen) => onChange({ windows, perDay: chosen })}
      />
      {warning !== null && <Notice icon={TriangleAlert} text={warning} />}
    </Section>
  );
  return (
    <>
      {dialAt === 'top' && dial}
      {dialAt === 'top' && countPicker}
      <ListGroup label={t('windows')}>
        {windows.map((window, index) => (
          <WindowRow
            key={window.id}
            window={window}
            number={index + 1}
            onChange={(edited) => replace(window, edited)}
            onRemove={windows.length > 1 ? () => replace(window) : undefined}
          />
        ))}
        {windows.length < WINDOW_SLOTS.length && (
          <ListRow
            icon={Plus}
            label={t('window.add')}
            trailing={null}
            onPress={() => onChange(withAnotherWindow(rule))}
          />
        )}
      </ListGroup>
      {dialAt === 'bottom' && countPicker}
      {dialAt === 'bottom' && dial}
    </>
  );
}
