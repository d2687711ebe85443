import type { OwnSituation, SituationKey } from '@pado/core/model/situation';
import { countCharacters, tidyText } from '@pado/core/text/typedText';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { useT } from '../../i18n/useT';
import {
  addSituation,
  changeSituation,
  findSituation,
  SITUATION_NAME_LIMIT,
} from '../../services/entries/ownSituations';
import { useSession } from '../../store/useSession';
import { useAction } from '../shared/useAction';

interface SituationSheetProps {
  isOpen: boolean;
  /** The one to change. Without it, a new one is added. */
  situation?: OwnSituation;
  onAdded?: (key: SituationKey) => void;
  onClose: () => void;
}

function SituationForm({ situation, onAdded, onClose }: SituationSheetProps): ReactElement {
  const t = useT('situations');
  const session = useSession();
  const change = useAction(changeSituation);
  const add = useAction(async (_, name: string) => {
    const key = await addSituation(session, name);
    onAdded?.(key);
  });
  const { control, handleSubmit } = useForm({ defaultValues: { name: situation?.name ?? '' } });

  function validate(name: string): string | undefined {
    const length = countCharacters(name);
    if (length === 0) return t('nameMissing');
    if (length > SITUATION_NAME_LIMIT) return t('nameTooLong', { limit: SITUATION_NAME_LIMIT });
    const namesake = findSituation(session, name);
    return situation && namesake && namesake !== situation.id ? t('nameTaken') : undefined;
  }
  const { field, fieldState } = useController({ control, name: 'name', rules: { validate } });

  const submit = handleSubmit(({ name }) => {
    if (situation)
      change.mutate({ id: situation.id, name: tidyText(name) }, { onSuccess: onClose });
    else if (!add.isPending) add.mutate(name, { onSuccess: onClose });
  });

  return (
    <>
      <TextField
        isInSheet
        label={t('name')}
        placeholder={t('example')}
        counter={`${countCharacters(field.value)} / ${SITUATION_NAME_LIMIT}`}
        error={fieldState.error?.message}
        value={field.value}
        onChangeText={field.onChange}
        enterKeyHint="done"
        onSubmitEditing={() => void submit()}
      />
      <Button
        label={t(situation ? 'rename' : 'confirmAdd')}
        busy={add.isPending}
        onPress={() => void submit()}
      />
      {situation && (
        <Button
          look="soft"
          label={t(situation.hidden ? 'show' : 'hide')}
          onPress={() =>
            change.mutate({ id: situation.id, hidden: !situation.hidden }, { onSuccess: onClose })
          }
        />
      )}
    </>
  );
}

export function SituationSheet(props: SituationSheetProps): ReactElement {
  const t = useT('situations');
  const { isOpen, situation, onClose } = props;
  return (
    <Sheet isOpen={isOpen} title={t(situation ? 'edit' : 'add')} onClose={onClose}>
      <SituationForm key={situation?.id} {...props} />
    </Sheet>
  );
}
