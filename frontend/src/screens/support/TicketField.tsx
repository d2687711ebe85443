import { countCharacters } from '@pado/core/text/typedText';
import type { ComponentProps, ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { TextField } from '../../components/TextField';
import { useT } from '../../i18n/useT';
import type { TicketDraft } from '../../services/support/tickets';

const COUNTED_FROM = 0.75;

interface TicketFieldProps extends Omit<ComponentProps<typeof TextField>, 'label'> {
  control: Control<TicketDraft>;
  name: keyof TicketDraft;
  /** A counter appears as the text nears it. */
  limit?: number;
}

export function TicketField({ control, name, limit, ...input }: TicketFieldProps): ReactElement {
  const t = useT('support');
  const { field, fieldState } = useController({ control, name });
  const problem = fieldState.error?.type;
  const length = countCharacters(field.value);
  return (
    <TextField
      {...input}
      label={t(`field.${name}`)}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      counter={limit && length > COUNTED_FROM * limit ? `${length} / ${limit}` : undefined}
      error={problem && (problem === 'too_big' ? t('tooLong') : t(`missing.${name}`))}
    />
  );
}
