import { RECOVERY_CODE_LENGTH, tidyRecoveryCode } from '@pado/core/sync/recoveryCode';
import { useController, useForm } from 'react-hook-form';
import { showToast } from '../../components/Toast';
import { useHaptics } from '../../components/useHaptics';
import { hasLocked } from '../../database/lockedRows';
import { useT } from '../../i18n/useT';
import { unlock } from '../../services/sync/recovery';
import { useRouter } from '../routes';
import { useAction } from '../shared/useAction';

interface UnlockForm {
  field: { value: string; onChangeText: (text: string) => void; counter: string; error?: string };
  submit: () => void;
  isBusy: boolean;
}

export function useUnlockForm(): UnlockForm {
  const t = useT('sync');
  const router = useRouter();
  const playHaptic = useHaptics();
  const { control, handleSubmit, setError } = useForm({ defaultValues: { code: '' } });
  const validate = (code: string): true | string =>
    tidyRecoveryCode(code).length === RECOVERY_CODE_LENGTH ||
    t('unlock.refusal.length', { length: RECOVERY_CODE_LENGTH });
  const { field, fieldState } = useController({ control, name: 'code', rules: { validate } });

  const attempt = useAction(async (session, code: string) => {
    const refusal = await unlock(session, code);
    playHaptic(refusal ? 'warning' : 'success');
    if (refusal) return setError('code', { message: t(`unlock.refusal.${refusal}`) });
    showToast(t((await session.db.read(hasLocked)) ? 'unlock.partlyDone' : 'unlock.done'));
    if (router.isFocused()) router.goBack();
  });

  return {
    field: {
      value: field.value,
      onChangeText: field.onChange,
      counter: `${tidyRecoveryCode(field.value).length} / ${RECOVERY_CODE_LENGTH}`,
      error: fieldState.error?.message,
    },
    submit: () => void handleSubmit(({ code }) => attempt.isPending || attempt.mutate(code))(),
    isBusy: attempt.isPending,
  };
}
